/** The model that "Try an example" opens. */
export const EXAMPLE_MODEL_XML = `<?xml version="1.0" encoding="UTF-8"?>
<definitions xmlns="https://www.omg.org/spec/DMN/20191111/MODEL/"
    xmlns:dmndi="https://www.omg.org/spec/DMN/20191111/DMNDI/"
    xmlns:dc="http://www.omg.org/spec/DMN/20180521/DC/"
    xmlns:di="http://www.omg.org/spec/DMN/20180521/DI/"
    id="loanApprovalModel" name="Loan approval" namespace="urn:terrace:example:loan-approval">
  <description>Decides on a personal loan from the risk of the applicant and the size of the payments.</description>
  <itemDefinition name="tApplicant">
    <itemComponent name="employment"><typeRef>string</typeRef></itemComponent>
    <itemComponent name="monthly income"><typeRef>number</typeRef></itemComponent>
    <itemComponent name="monthly debts"><typeRef>number</typeRef></itemComponent>
  </itemDefinition>
  <itemDefinition name="tLoan">
    <itemComponent name="amount"><typeRef>number</typeRef></itemComponent>
    <itemComponent name="annual rate"><typeRef>number</typeRef></itemComponent>
    <itemComponent name="months"><typeRef>number</typeRef></itemComponent>
  </itemDefinition>
  <inputData id="creditScore" name="Credit score"><variable name="Credit score" typeRef="number" /></inputData>
  <inputData id="applicant" name="Applicant"><variable name="Applicant" typeRef="tApplicant" /></inputData>
  <inputData id="requestedLoan" name="Requested loan"><variable name="Requested loan" typeRef="tLoan" /></inputData>
  <decision id="risk" name="Risk category">
    <question>How risky is this applicant?</question>
    <allowedAnswers>Low, Medium, High</allowedAnswers>
    <variable name="Risk category" typeRef="string" />
    <informationRequirement id="creditScore_to_risk"><requiredInput href="#creditScore" /></informationRequirement>
    <informationRequirement id="applicant_to_risk"><requiredInput href="#applicant" /></informationRequirement>
    <decisionTable id="risk_table" hitPolicy="UNIQUE">
      <input label="Credit score">
        <inputExpression typeRef="number"><text>Credit score</text></inputExpression>
      </input>
      <input label="Employment">
        <inputExpression typeRef="string"><text>Applicant.employment</text></inputExpression>
        <inputValues><text>"Stable", "Variable", "None"</text></inputValues>
      </input>
      <output name="Risk category" typeRef="string">
        <outputValues><text>"Low", "Medium", "High"</text></outputValues>
      </output>
      <annotation name="Note" />
      <rule>
        <inputEntry><text>&gt;= 720</text></inputEntry>
        <inputEntry><text>"Stable"</text></inputEntry>
        <outputEntry><text>"Low"</text></outputEntry>
        <annotationEntry><text>Strong history, steady income</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>&gt;= 720</text></inputEntry>
        <inputEntry><text>"Variable"</text></inputEntry>
        <outputEntry><text>"Medium"</text></outputEntry>
        <annotationEntry><text>Income can vary</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>[620..720)</text></inputEntry>
        <inputEntry><text>"Stable"</text></inputEntry>
        <outputEntry><text>"Medium"</text></outputEntry>
        <annotationEntry><text>Average history</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>[620..720)</text></inputEntry>
        <inputEntry><text>"Variable"</text></inputEntry>
        <outputEntry><text>"High"</text></outputEntry>
        <annotationEntry><text>Average history, varying income</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>&gt;= 620</text></inputEntry>
        <inputEntry><text>"None"</text></inputEntry>
        <outputEntry><text>"High"</text></outputEntry>
        <annotationEntry><text>No regular income</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>&lt; 620</text></inputEntry>
        <inputEntry><text>-</text></inputEntry>
        <outputEntry><text>"High"</text></outputEntry>
        <annotationEntry><text>Below the minimum score</text></annotationEntry>
      </rule>
    </decisionTable>
  </decision>
  <decision id="affordability" name="Affordability">
    <question>Can the applicant keep up the payments?</question>
    <allowedAnswers>true, false</allowedAnswers>
    <variable name="Affordability" typeRef="boolean" />
    <informationRequirement id="applicant_to_affordability"><requiredInput href="#applicant" /></informationRequirement>
    <informationRequirement id="requestedLoan_to_affordability"><requiredInput href="#requestedLoan" /></informationRequirement>
    <knowledgeRequirement id="payment_to_affordability"><requiredKnowledge href="#payment" /></knowledgeRequirement>
    <literalExpression typeRef="boolean">
      <text>Monthly payment(
  Requested loan)
+ Applicant.monthly debts
&lt;= Applicant.monthly income
  * 0.36</text>
    </literalExpression>
  </decision>
  <decision id="approval" name="Loan approval">
    <question>Do we grant this loan?</question>
    <allowedAnswers>Approve, Refer, Decline</allowedAnswers>
    <variable name="Loan approval" typeRef="string" />
    <informationRequirement id="risk_to_approval"><requiredDecision href="#risk" /></informationRequirement>
    <informationRequirement id="affordability_to_approval"><requiredDecision href="#affordability" /></informationRequirement>
    <authorityRequirement id="policy_to_approval"><requiredAuthority href="#policy" /></authorityRequirement>
    <decisionTable id="approval_table" hitPolicy="FIRST">
      <input label="Affordability">
        <inputExpression typeRef="boolean"><text>Affordability</text></inputExpression>
      </input>
      <input label="Risk category">
        <inputExpression typeRef="string"><text>Risk category</text></inputExpression>
        <inputValues><text>"Low", "Medium", "High"</text></inputValues>
      </input>
      <output name="Loan approval" typeRef="string">
        <outputValues><text>"Approve", "Refer", "Decline"</text></outputValues>
      </output>
      <annotation name="Note" />
      <rule>
        <inputEntry><text>false</text></inputEntry>
        <inputEntry><text>-</text></inputEntry>
        <outputEntry><text>"Decline"</text></outputEntry>
        <annotationEntry><text>Debts would exceed 36% of income</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>true</text></inputEntry>
        <inputEntry><text>"Low"</text></inputEntry>
        <outputEntry><text>"Approve"</text></outputEntry>
        <annotationEntry><text>No review needed</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>true</text></inputEntry>
        <inputEntry><text>"Medium"</text></inputEntry>
        <outputEntry><text>"Refer"</text></outputEntry>
        <annotationEntry><text>A credit officer decides</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>true</text></inputEntry>
        <inputEntry><text>"High"</text></inputEntry>
        <outputEntry><text>"Decline"</text></outputEntry>
        <annotationEntry><text>Outside the lending policy</text></annotationEntry>
      </rule>
    </decisionTable>
  </decision>
  <businessKnowledgeModel id="payment" name="Monthly payment">
    <variable name="Monthly payment" />
    <encapsulatedLogic>
      <formalParameter name="loan" typeRef="tLoan" />
      <literalExpression typeRef="number">
        <text>loan.amount
* (loan.annual rate / 12)
/ (1 -
  (1 + loan.annual rate / 12)
  ** -loan.months)</text>
      </literalExpression>
    </encapsulatedLogic>
  </businessKnowledgeModel>
  <knowledgeSource id="policy" name="Lending policy" />
  <textAnnotation id="reviewNote"><text>Reviewed quarterly</text></textAnnotation>
  <association id="reviewNote_to_approval"><sourceRef href="#reviewNote" /><targetRef href="#approval" /></association>
  <dmndi:DMNDI>
    <dmndi:DMNDiagram id="overview" name="Overview">
      <dmndi:DMNShape dmnElementRef="creditScore"><dc:Bounds x="40" y="50" width="150" height="60" /></dmndi:DMNShape>
      <dmndi:DMNShape dmnElementRef="applicant"><dc:Bounds x="40" y="170" width="150" height="60" /></dmndi:DMNShape>
      <dmndi:DMNShape dmnElementRef="requestedLoan"><dc:Bounds x="40" y="290" width="150" height="60" /></dmndi:DMNShape>
      <dmndi:DMNShape dmnElementRef="payment"><dc:Bounds x="40" y="410" width="150" height="60" /></dmndi:DMNShape>
      <dmndi:DMNShape dmnElementRef="risk"><dc:Bounds x="290" y="70" width="160" height="80" /></dmndi:DMNShape>
      <dmndi:DMNShape dmnElementRef="affordability"><dc:Bounds x="290" y="280" width="160" height="80" /></dmndi:DMNShape>
      <dmndi:DMNShape dmnElementRef="approval"><dc:Bounds x="540" y="170" width="160" height="80" /></dmndi:DMNShape>
      <dmndi:DMNShape dmnElementRef="policy"><dc:Bounds x="545" y="350" width="150" height="70" /></dmndi:DMNShape>
      <dmndi:DMNShape dmnElementRef="reviewNote"><dc:Bounds x="540" y="50" width="160" height="50" /></dmndi:DMNShape>
      <dmndi:DMNEdge dmnElementRef="creditScore_to_risk">
        <di:waypoint x="190" y="80" /><di:waypoint x="290" y="97" />
      </dmndi:DMNEdge>
      <dmndi:DMNEdge dmnElementRef="applicant_to_risk">
        <di:waypoint x="189" y="193" /><di:waypoint x="290" y="123" />
      </dmndi:DMNEdge>
      <dmndi:DMNEdge dmnElementRef="applicant_to_affordability">
        <di:waypoint x="189" y="207" /><di:waypoint x="290" y="298" />
      </dmndi:DMNEdge>
      <dmndi:DMNEdge dmnElementRef="requestedLoan_to_affordability">
        <di:waypoint x="190" y="320" /><di:waypoint x="290" y="320" />
      </dmndi:DMNEdge>
      <dmndi:DMNEdge dmnElementRef="payment_to_affordability">
        <di:waypoint x="190" y="430" /><di:waypoint x="290" y="342" />
      </dmndi:DMNEdge>
      <dmndi:DMNEdge dmnElementRef="risk_to_approval">
        <di:waypoint x="450" y="120" /><di:waypoint x="540" y="193" />
      </dmndi:DMNEdge>
      <dmndi:DMNEdge dmnElementRef="affordability_to_approval">
        <di:waypoint x="450" y="310" /><di:waypoint x="540" y="227" />
      </dmndi:DMNEdge>
      <dmndi:DMNEdge dmnElementRef="policy_to_approval">
        <di:waypoint x="620" y="350" /><di:waypoint x="620" y="250" />
      </dmndi:DMNEdge>
      <dmndi:DMNEdge dmnElementRef="reviewNote_to_approval">
        <di:waypoint x="620" y="100" /><di:waypoint x="620" y="170" />
      </dmndi:DMNEdge>
    </dmndi:DMNDiagram>
  </dmndi:DMNDI>
</definitions>
`;
