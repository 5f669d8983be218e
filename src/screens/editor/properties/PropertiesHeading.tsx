import { listElements } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/IconBadge';
import { ConnectionGlyph } from '../../../components/scene/ConnectionGlyph';
import { ElementGlyph } from '../../../components/scene/ElementGlyph';
import { getElementLabel } from '../elementLabels';
import { PanelHeading } from '../panels/PanelHeading';
import { useEditorState } from '../useEditorState';
import { useSubject } from './useSubject';

const BADGE_SIZE_PT = 36;

function ModelHeading(): ReactNode {
  const { t } = useTranslation();
  const count = useEditorState(({ document }) => (document ? listElements(document).length : 0));
  return (
    <PanelHeading
      glyph={<IconBadge icon="sitemap-outline" size={BADGE_SIZE_PT} />}
      title={t('editor.properties.model')}
      subtitle={t('editor.properties.elementCount', { count })}
    />
  );
}

export function PropertiesHeading(): ReactNode {
  const { t } = useTranslation();
  const subject = useSubject();
  switch (subject.type) {
    case 'model':
      return <ModelHeading />;
    case 'element': {
      const { element } = subject;
      const kind = t(`common.elementKinds.${element.kind}`);
      return (
        <PanelHeading
          glyph={<ElementGlyph kind={element.kind} />}
          title={getElementLabel(element)}
          subtitle={element.isImported ? t('editor.properties.importedKind', { kind }) : kind}
        />
      );
    }
    case 'connection':
      return (
        <PanelHeading
          glyph={<ConnectionGlyph kind={subject.connection.kind} />}
          title={t(`common.connectionKinds.${subject.connection.kind}`)}
          subtitle={t('editor.properties.connection')}
        />
      );
    case 'several':
      return (
        <PanelHeading
          glyph={<IconBadge icon="selection-multiple" tone="info" size={BADGE_SIZE_PT} />}
          title={t('editor.properties.selection', { count: subject.count })}
        />
      );
  }
}
