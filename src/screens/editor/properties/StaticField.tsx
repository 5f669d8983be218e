import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FieldGroup } from '../panels/FieldGroup';

interface StaticFieldProps {
  readonly label: string;
  readonly value: string | undefined;
  readonly isCode?: boolean;
}

/** A property that cannot be edited. */
export function StaticField({ label, value, isCode }: StaticFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldGroup label={label}>
      {value ? (
        <AppText variant={isCode ? 'codeSmall' : 'body'} selectable>
          {value}
        </AppText>
      ) : (
        <AppText color="textSecondary">{t('editor.properties.notSet')}</AppText>
      )}
    </FieldGroup>
  );
}
