import * as dmn from '@terrace/dmn';

import type { RandomEdits } from './randomEdit';

export const PROPERTY_EDITS: RandomEdits = {
  renameElement: (document, random) => {
    const element = random.pickItem(dmn.listElements(document));
    return element && dmn.renameElement(document, { elementKey: element.key, name: random.pickText() });
  },
  setElementText: (document, random) => {
    const element = random.pickItem(dmn.listElements(document));
    if (!element) return undefined;
    const property =
      element.kind === 'decision' ? random.pickOption(['description', 'question', 'allowedAnswers']) : 'description';
    return dmn.setElementText(document, { elementKey: element.key, property, text: random.pickText() });
  },
  setElementType: (document, random) => {
    const element = random.pickItem(dmn.listElements(document).filter(dmn.hasVariable));
    const typeName = random.pickItem([undefined, ...dmn.listTypeChoices(document)])?.name;
    return element && dmn.setElementType(document, { elementKey: element.key, typeName });
  },
  setElementId: (document, random) => {
    const element = random.pickItem(dmn.listElements(document));
    return element && dmn.setElementId(document, { elementKey: element.key, id: `id.${random.pickInteger(0, 1e9)}` });
  },
  setModelName: (document, random) => dmn.setModelName(document, { name: random.pickText() }),
  setModelDescription: (document, random) => dmn.setModelDescription(document, { description: random.pickText() }),
  setModelNamespace: (document, random) =>
    dmn.setModelNamespace(document, { namespace: `https://example.com/models/${random.pickInteger(0, 999)}` }),
};
