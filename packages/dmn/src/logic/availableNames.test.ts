import { getKeyById, parseModelBody } from '../../../../test/fixtures/logicDocuments';
import { listAvailableNames } from './availableNames';

const document = parseModelBody(`
  <inputData id="i" name="Applicant age"><variable name="age"/></inputData>
  <knowledgeSource id="s" name="Policy"/>
  <businessKnowledgeModel id="b" name="Score"><encapsulatedLogic><formalParameter name="income"/></encapsulatedLogic></businessKnowledgeModel>
  <decision id="d" name="Risk">
    <informationRequirement><requiredInput href="#i"/></informationRequirement>
    <knowledgeRequirement><requiredKnowledge href="#b"/></knowledgeRequirement>
    <authorityRequirement><requiredAuthority href="#s"/></authorityRequirement>
  </decision>`);

it('lists the variables of the information and knowledge requirements of a decision', () => {
  expect(listAvailableNames(document, getKeyById(document, 'd'))).toEqual(['age', 'Score']);
});

it('lists the parameters of a BKM', () => {
  expect(listAvailableNames(document, getKeyById(document, 'b'))).toEqual(['income']);
});
