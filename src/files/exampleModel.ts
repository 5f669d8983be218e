import type { TFunction } from 'i18next';

/**
 * Returns the model that "Try an example" opens, in the language of `t`. Its texts are inserted unescaped and used as
 * FEEL names, which exampleModel.test.ts checks for every language.
 */
export function createExampleModelXml(t: TFunction): string {
  const texts = t('example', { returnObjects: true });
  const { columns, fields, notes, questions, values } = texts;
  return `<?xml version="1.0" encoding="UTF-8"?>
<definitions xmlns="https://www.omg.org/spec/DMN/20191111/MODEL/"
    xmlns:dmndi="https://www.omg.org/spec/DMN/20191111/DMNDI/"
    xmlns:dc="http://www.omg.org/spec/DMN/20180521/DC/"
    xmlns:di="http://www.omg.org/spec/DMN/20180521/DI/"
    id="loanApprovalModel" name="${texts.approval}" namespace="urn:terrace:example:loan-approval">
  <description>${texts.description}</description>
  <itemDefinition name="tApplicant">
    <itemComponent name="${fields.job}"><typeRef>string</typeRef></itemComponent>
    <itemComponent name="${fields.income}"><typeRef>number</typeRef></itemComponent>
    <itemComponent name="${fields.debts}"><typeRef>number</typeRef></itemComponent>
  </itemDefinition>
  <itemDefinition name="tLoan">
    <itemComponent name="${fields.amount}"><typeRef>number</typeRef></itemComponent>
    <itemComponent name="${fields.rate}"><typeRef>number</typeRef></itemComponent>
    <itemComponent name="${fields.months}"><typeRef>number</typeRef></itemComponent>
  </itemDefinition>
  <inputData id="creditScore" name="${texts.creditScore}"><variable name="${texts.creditScore}" typeRef="number" /></inputData>
  <inputData id="applicant" name="${texts.applicant}"><variable name="${texts.applicant}" typeRef="tApplicant" /></inputData>
  <inputData id="requestedLoan" name="${texts.requestedLoan}"><variable name="${texts.requestedLoan}" typeRef="tLoan" /></inputData>
  <decision id="risk" name="${texts.risk}">
    <question>${questions.risk}</question>
    <allowedAnswers>${values.low}, ${values.medium}, ${values.high}</allowedAnswers>
    <variable name="${texts.risk}" typeRef="string" />
    <informationRequirement id="creditScore_to_risk"><requiredInput href="#creditScore" /></informationRequirement>
    <informationRequirement id="applicant_to_risk"><requiredInput href="#applicant" /></informationRequirement>
    <decisionTable id="risk_table" hitPolicy="UNIQUE">
      <input label="${texts.creditScore}">
        <inputExpression typeRef="number"><text>${texts.creditScore}</text></inputExpression>
      </input>
      <input label="${columns.job}">
        <inputExpression typeRef="string"><text>${texts.applicant}.${fields.job}</text></inputExpression>
        <inputValues><text>"${values.salaried}", "${values.freelance}", "${values.none}"</text></inputValues>
      </input>
      <output name="${texts.risk}" typeRef="string">
        <outputValues><text>"${values.low}", "${values.medium}", "${values.high}"</text></outputValues>
      </output>
      <annotation name="${columns.note}" />
      <rule>
        <inputEntry><text>&gt;= 720</text></inputEntry>
        <inputEntry><text>"${values.salaried}"</text></inputEntry>
        <outputEntry><text>"${values.low}"</text></outputEntry>
        <annotationEntry><text>${notes.strongHistory}</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>&gt;= 720</text></inputEntry>
        <inputEntry><text>"${values.freelance}"</text></inputEntry>
        <outputEntry><text>"${values.medium}"</text></outputEntry>
        <annotationEntry><text>${notes.varyingIncome}</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>[620..720)</text></inputEntry>
        <inputEntry><text>"${values.salaried}"</text></inputEntry>
        <outputEntry><text>"${values.medium}"</text></outputEntry>
        <annotationEntry><text>${notes.averageHistory}</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>[620..720)</text></inputEntry>
        <inputEntry><text>"${values.freelance}"</text></inputEntry>
        <outputEntry><text>"${values.high}"</text></outputEntry>
        <annotationEntry><text>${notes.averageAndVarying}</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>&gt;= 620</text></inputEntry>
        <inputEntry><text>"${values.none}"</text></inputEntry>
        <outputEntry><text>"${values.high}"</text></outputEntry>
        <annotationEntry><text>${notes.noIncome}</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>&lt; 620</text></inputEntry>
        <inputEntry><text>-</text></inputEntry>
        <outputEntry><text>"${values.high}"</text></outputEntry>
        <annotationEntry><text>${notes.lowScore}</text></annotationEntry>
      </rule>
    </decisionTable>
  </decision>
  <decision id="affordability" name="${texts.affordability}">
    <question>${questions.affordability}</question>
    <allowedAnswers>true, false</allowedAnswers>
    <variable name="${texts.affordability}" typeRef="boolean" />
    <informationRequirement id="applicant_to_affordability"><requiredInput href="#applicant" /></informationRequirement>
    <informationRequirement id="requestedLoan_to_affordability"><requiredInput href="#requestedLoan" /></informationRequirement>
    <knowledgeRequirement id="payment_to_affordability"><requiredKnowledge href="#payment" /></knowledgeRequirement>
    <literalExpression typeRef="boolean">
      <text>${texts.payment}(${texts.requestedLoan})
+ ${texts.applicant}.${fields.debts}
&lt;= 0.36 * ${texts.applicant}.${fields.income}</text>
    </literalExpression>
  </decision>
  <decision id="approval" name="${texts.approval}">
    <question>${questions.approval}</question>
    <allowedAnswers>${values.approve}, ${values.refer}, ${values.decline}</allowedAnswers>
    <variable name="${texts.approval}" typeRef="string" />
    <informationRequirement id="risk_to_approval"><requiredDecision href="#risk" /></informationRequirement>
    <informationRequirement id="affordability_to_approval"><requiredDecision href="#affordability" /></informationRequirement>
    <authorityRequirement id="policy_to_approval"><requiredAuthority href="#policy" /></authorityRequirement>
    <decisionTable id="approval_table" hitPolicy="FIRST">
      <input label="${texts.affordability}">
        <inputExpression typeRef="boolean"><text>${texts.affordability}</text></inputExpression>
      </input>
      <input label="${texts.risk}">
        <inputExpression typeRef="string"><text>${texts.risk}</text></inputExpression>
        <inputValues><text>"${values.low}", "${values.medium}", "${values.high}"</text></inputValues>
      </input>
      <output name="${texts.approval}" typeRef="string">
        <outputValues><text>"${values.approve}", "${values.refer}", "${values.decline}"</text></outputValues>
      </output>
      <annotation name="${columns.note}" />
      <rule>
        <inputEntry><text>false</text></inputEntry>
        <inputEntry><text>-</text></inputEntry>
        <outputEntry><text>"${values.decline}"</text></outputEntry>
        <annotationEntry><text>${notes.highDebts}</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>true</text></inputEntry>
        <inputEntry><text>"${values.low}"</text></inputEntry>
        <outputEntry><text>"${values.approve}"</text></outputEntry>
        <annotationEntry><text>${notes.noReview}</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>true</text></inputEntry>
        <inputEntry><text>"${values.medium}"</text></inputEntry>
        <outputEntry><text>"${values.refer}"</text></outputEntry>
        <annotationEntry><text>${notes.officerDecides}</text></annotationEntry>
      </rule>
      <rule>
        <inputEntry><text>true</text></inputEntry>
        <inputEntry><text>"${values.high}"</text></inputEntry>
        <outputEntry><text>"${values.decline}"</text></outputEntry>
        <annotationEntry><text>${notes.outsidePolicy}</text></annotationEntry>
      </rule>
    </decisionTable>
  </decision>
  <businessKnowledgeModel id="payment" name="${texts.payment}">
    <variable name="${texts.payment}" />
    <encapsulatedLogic>
      <formalParameter name="${fields.loan}" typeRef="tLoan" />
      <literalExpression typeRef="number">
        <text>${fields.loan}.${fields.amount}
* ${fields.loan}.${fields.rate}
/ (1 - (1 + ${fields.loan}.${fields.rate})
  ** -${fields.loan}.${fields.months})</text>
      </literalExpression>
    </encapsulatedLogic>
  </businessKnowledgeModel>
  <knowledgeSource id="policy" name="${texts.policy}" />
  <textAnnotation id="reviewNote"><text>${texts.reviewNote}</text></textAnnotation>
  <association id="reviewNote_to_approval"><sourceRef href="#reviewNote" /><targetRef href="#approval" /></association>
  <dmndi:DMNDI>
    <dmndi:DMNDiagram id="overview" name="${texts.overview}">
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
}
