import {
  getModelProperties,
  setModelDescription,
  setModelName,
  setModelNamespace,
  validateModelNamespace,
} from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { formatVersion } from '../formatVersion';
import { useEditorState } from '../useEditorState';
import { IdentifierField } from './IdentifierField';
import { PropertyField } from './PropertyField';
import { StaticField } from './StaticField';

export function ModelProperties(): ReactNode {
  const { t } = useTranslation();
  const model = useEditorState(
    useShallow(({ document }) => document && { ...getModelProperties(document), version: document.version }),
  );
  if (model === null) {
    return null;
  }
  return (
    <>
      <PropertyField
        property="name"
        value={model.name}
        setValue={(document, name) => setModelName(document, { name })}
      />
      <PropertyField
        property="description"
        value={model.description}
        setValue={(document, description) => setModelDescription(document, { description })}
      />
      <IdentifierField
        fieldId="namespace"
        label={t('editor.properties.namespace')}
        editLabel={t('editor.properties.editNamespace')}
        value={model.namespace}
        findError={(_document, namespace) => {
          const failure = validateModelNamespace(namespace);
          return failure && t(`editor.properties.namespaceErrors.${failure}`);
        }}
        setValue={(document, namespace) => setModelNamespace(document, { namespace })}
      />
      <StaticField label={t('editor.properties.version')} value={formatVersion(model.version)} />
    </>
  );
}
