import type { NodeKey, ServiceMembers } from '@terrace/dmn';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { selectIsReadOnly } from '../../../store/documentStore';
import { FieldGroup } from '../panels/FieldGroup';
import { useEditorState } from '../useEditorState';
import { ElementLink } from './ElementLink';

const MEMBER_ROLES = ['outputDecisionKeys', 'encapsulatedDecisionKeys', 'inputDecisionKeys', 'inputDataKeys'] as const;

/** The form is not virtualized, so a long list grows by pages. */
const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 25;

function MemberList({ label, keys }: { readonly label: string; readonly keys: readonly NodeKey[] }): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const count = Math.min(keys.length - rowCount, PAGE_ROW_COUNT);
  return (
    <FieldGroup label={label}>
      <View>
        {keys.slice(0, rowCount).map((key, index) => (
          <ElementLink key={index} elementKey={key} />
        ))}
        {count > 0 && (
          <Button
            variant="text"
            label={t('editor.properties.showMore', { count })}
            onPress={() => setRowCount(rowCount + count)}
          />
        )}
      </View>
    </FieldGroup>
  );
}

/** The decisions and inputs of a decision service. They change on the canvas. */
export function ServiceMemberLists({ members }: { readonly members: ServiceMembers }): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useEditorState(selectIsReadOnly);
  return (
    <>
      {members.outputDecisionKeys.length === 0 && !isReadOnly && (
        <Banner icon="information-outline" message={t('editor.properties.noMembers')} />
      )}
      {MEMBER_ROLES.filter((role) => members[role].length > 0).map((role) => (
        <MemberList key={role} label={t(`editor.properties.members.${role}`)} keys={members[role]} />
      ))}
    </>
  );
}
