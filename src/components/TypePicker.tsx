import { getTypeName, listTypeChoices } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentStore } from '../store/documentStore';
import { PickerSheet, type PickerOption } from './PickerSheet';

interface TypePickerProps {
  /** The current type, as the file writes it. */
  readonly typeRef: string | undefined;
  /** `typeName` is undefined for "No type". */
  onChange(typeName: string | undefined): void;
  onClose(): void;
}

/** Offers the FEEL types and the item definitions of the open document. */
export function TypePicker({ typeRef, onChange, onClose }: TypePickerProps): ReactNode {
  const { t } = useTranslation();
  const document = useDocumentStore((state) => state.document);
  const currentName = typeRef === undefined ? undefined : getTypeName(typeRef);
  const choices = document === null ? [] : listTypeChoices(document);
  const options: PickerOption[] = [
    { label: t('editor.type.none'), isCurrent: typeRef === undefined, onSelect: () => onChange(undefined) },
    ...choices.map(({ name, isBuiltIn }) => ({
      label: name,
      sectionTitle: t(isBuiltIn ? 'editor.type.builtIn' : 'editor.type.inModel'),
      isCode: true,
      isCurrent: name === currentName,
      onSelect: () => onChange(name),
    })),
  ];
  return (
    <PickerSheet
      title={t('editor.type.label')}
      searchLabel={t('editor.type.search')}
      options={options}
      onClose={onClose}
    />
  );
}
