import { findElement, type Diagram, type DmnDocument } from '@terrace/dmn';
import type { TFunction } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SPACING } from '../../../theme';
import { getElementLabel } from '../elementLabels';
import { leaveMode, setRefusal, useCanvasStore, type Refusal } from './canvasStore';
import { usePreviewStore } from './previewStore';
import type { Insets } from './viewport/viewport';

const REFUSAL_DURATION_MS = 6000;
const BANNER_MAX_WIDTH_PT = 480;

function describeRefusal({ kind, reason }: Refusal['verdict'], t: TFunction): string {
  if (reason !== 'forbiddenSource' && reason !== 'forbiddenTarget' && reason !== 'forbiddenPair') {
    return t(`canvas.refusal.${reason}`);
  }
  if (kind === 'association') return t('canvas.refusal.association');
  return kind === undefined || reason === 'forbiddenPair'
    ? t('canvas.refusal.forbiddenPair')
    : t(`canvas.refusal.${reason}.${kind}`);
}

/** The refusal of the drag in progress, or else of the last attempt. */
function useRefusalVerdict(): Refusal['verdict'] | undefined {
  const draggedVerdict = usePreviewStore(({ preview }) => preview?.refusal?.verdict);
  const lastVerdict = useCanvasStore(({ refusal }) => refusal?.verdict);
  return draggedVerdict ?? lastVerdict;
}

/** True while a refusal covers the top of the canvas. */
export function useIsCanvasBannerVisible(): boolean {
  const isDragRefused = usePreviewStore(({ preview }) => preview?.refusal !== undefined);
  const wasRefused = useCanvasStore(({ refusal }) => refusal !== null);
  return isDragRefused || wasRefused;
}

/** Says why a connection is not allowed. */
export function RefusalBanner({ insets }: { readonly insets: Insets }): ReactNode {
  const { t } = useTranslation();
  const verdict = useRefusalVerdict();
  const lastRefusal = useCanvasStore(({ refusal }) => refusal);

  useEffect(() => {
    if (lastRefusal === null) return undefined;
    AccessibilityInfo.announceForAccessibility(describeRefusal(lastRefusal.verdict, t));
    const timer = setTimeout(() => setRefusal(null), REFUSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [lastRefusal, t]);

  if (verdict === undefined) return null;
  return (
    <View style={[styles.row, styles.refusalRow, { left: insets.left, right: insets.right }]}>
      <Banner
        icon="cancel"
        tone="error"
        title={t('canvas.refusal.title')}
        message={describeRefusal(verdict, t)}
        style={styles.banner}
      />
    </View>
  );
}

interface InstructionBannerProps {
  readonly document: DmnDocument;
  readonly diagram: Diagram;
  readonly insets: Insets;
}

/** Says what the next tap does while adding or connecting, and offers the way out. */
export function InstructionBanner({ document, diagram, insets }: InstructionBannerProps): ReactNode {
  const { t } = useTranslation();
  const tool = useCanvasStore((state) => state.tool);
  const sourceKey = useCanvasStore((state) => state.connectionSourceKey);
  const source = sourceKey === null ? undefined : diagram.shapesByKey.get(sourceKey);
  if (tool.type === 'select' && source === undefined) return null;

  function getInstruction(): string {
    if (tool.type === 'add')
      return t('canvas.instructions.add', { kind: t(`common.elementKinds.${tool.elementKind}`) });
    if (source === undefined) return t('canvas.instructions.chooseSource');
    const name = findElement(document, source.elementKey)?.name ?? '';
    return t('canvas.instructions.chooseTarget', { name: getElementLabel({ name }) });
  }

  const isBetweenConnections = tool.type === 'connect' && source === undefined;
  return (
    <View style={[styles.row, { left: insets.left, right: insets.right, bottom: insets.bottom }]}>
      <Banner
        icon={tool.type === 'add' ? 'gesture-tap' : 'arrow-top-right'}
        message={getInstruction()}
        style={[styles.banner, styles.instruction]}
      >
        <Button variant="text" label={t(isBetweenConnections ? 'common.done' : 'common.cancel')} onPress={leaveMode} />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', alignItems: 'center', padding: SPACING.md, pointerEvents: 'box-none' },
  refusalRow: { top: 0, pointerEvents: 'none' },
  banner: { width: '100%', maxWidth: BANNER_MAX_WIDTH_PT },
  instruction: { paddingRight: 0, gap: SPACING.sm },
});
