import {
  hasVariable,
  renameElement,
  setElementId,
  setElementText,
  setElementType,
  validateElementId,
  type DmnElement,
} from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVICE_COMMANDS } from '../../../commands/diagram/arrangeCommands';
import { addToDiagramCommand, canHaveLogic } from '../../../commands/diagram/editCommands';
import { Banner } from '../../../components/Banner';
import { TypeField } from '../../../components/TypeField';
import { useCommand } from '../../../hooks/useCommand';
import { applyEdit } from '../../../store/history';
import { TextButton } from '../panels/TextButton';
import { IdentifierField } from './IdentifierField';
import { LogicCard } from './LogicCard';
import { PanelActions } from './PanelActions';
import { PropertyField } from './PropertyField';
import { ServiceMemberLists } from './ServiceMemberLists';
import { StaticField } from './StaticField';

interface ElementProps {
  readonly element: DmnElement;
}

function AbsenceNotice(): ReactNode {
  const { t } = useTranslation();
  const { label, shortLabel, isEnabled, onPress } = useCommand(addToDiagramCommand);
  return (
    <Banner icon="eye-off-outline" message={t('editor.properties.notOnDiagram')}>
      {isEnabled && <TextButton caption={shortLabel} label={label} onPress={onPress} />}
    </Banner>
  );
}

function ImportedFields({ element }: ElementProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner icon="link-variant" message={t('editor.properties.importedNotice')} />
      {element.importName && <StaticField label={t('editor.properties.importedFrom')} value={element.importName} />}
      <StaticField label={t('editor.properties.id')} value={element.id} isCode />
    </>
  );
}

function EditableFields({ element }: ElementProps): ReactNode {
  const { t } = useTranslation();
  const { key: elementKey, kind } = element;
  const renderTextField = (property: 'question' | 'allowedAnswers' | 'description'): ReactNode => (
    <PropertyField
      property={property}
      value={element[property]}
      setValue={(document, text) => setElementText(document, { elementKey, property, text })}
    />
  );
  return (
    <>
      {canHaveLogic(element) && <LogicCard elementKey={elementKey} />}
      <PropertyField
        property={kind === 'textAnnotation' ? 'text' : 'name'}
        value={element.name}
        setValue={(document, name) => renameElement(document, { elementKey, name })}
      />
      {hasVariable(element) && (
        <TypeField
          typeRef={element.typeRef}
          onChange={(typeName) =>
            applyEdit('editor.commands.editProperty', (document) => setElementType(document, { elementKey, typeName }))
          }
        />
      )}
      {element.members && <PanelActions commands={SERVICE_COMMANDS} />}
      {element.members && <ServiceMemberLists members={element.members} />}
      {kind === 'decision' && renderTextField('question')}
      {kind === 'decision' && renderTextField('allowedAnswers')}
      {renderTextField('description')}
      <IdentifierField
        fieldId={`id:${elementKey}`}
        label={t('editor.properties.id')}
        editLabel={t('editor.properties.editId')}
        value={element.id ?? ''}
        findError={(document, id) => {
          const failure = validateElementId(document, { elementKey, id });
          return failure && t(`editor.properties.idErrors.${failure}`);
        }}
        setValue={(document, id) => setElementId(document, { elementKey, id })}
      />
    </>
  );
}

export function ElementProperties({ element, isOnDiagram }: ElementProps & { isOnDiagram: boolean }): ReactNode {
  return (
    <>
      {!isOnDiagram && <AbsenceNotice />}
      {element.isImported ? <ImportedFields element={element} /> : <EditableFields element={element} />}
    </>
  );
}
