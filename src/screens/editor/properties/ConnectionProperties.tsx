import { findConnection, type Connection, type NodeKey } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { straightenCommand } from '../../../commands/diagram/arrangeCommands';
import { deleteCommand } from '../../../commands/diagram/editCommands';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { FieldGroup } from '../panels/FieldGroup';
import { useEditorState } from '../useEditorState';
import { ElementLink } from './ElementLink';
import { PanelActions } from './PanelActions';
import { StaticField } from './StaticField';

interface ConnectionEndProps {
  /** An element, or the requirement on which an association ends. Undefined for a dangling reference. */
  readonly endKey: NodeKey | undefined;
  readonly danglingHref: string | undefined;
}

function ConnectionEnd({ endKey, danglingHref }: ConnectionEndProps): ReactNode {
  const { t } = useTranslation();
  const requirementKind = useEditorState(({ document }) =>
    document && endKey !== undefined ? findConnection(document, endKey)?.kind : undefined,
  );
  if (endKey === undefined) {
    const message = t('editor.properties.missingEnd', { reference: danglingHref });
    return <Banner icon="link-variant-off" tone="error" message={message} />;
  }
  if (requirementKind) {
    return <AppText>{t(`common.connectionKinds.${requirementKind}`)}</AppText>;
  }
  return <ElementLink elementKey={endKey} />;
}

export function ConnectionProperties({ connection }: { readonly connection: Connection }): ReactNode {
  const { t } = useTranslation();
  const { id, sourceKey, targetKey, danglingHref } = connection;
  return (
    <>
      <FieldGroup label={t('editor.properties.source')}>
        <ConnectionEnd endKey={sourceKey} danglingHref={danglingHref} />
      </FieldGroup>
      <FieldGroup label={t('editor.properties.target')}>
        <ConnectionEnd endKey={targetKey} danglingHref={danglingHref} />
      </FieldGroup>
      {id !== undefined && <StaticField label={t('editor.properties.id')} value={id} isCode />}
      <PanelActions commands={[straightenCommand, deleteCommand]} />
    </>
  );
}
