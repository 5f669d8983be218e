import {
  findElement,
  isContainerShape,
  type Diagram,
  type DmnDocument,
  type DmnElement,
  type Shape,
} from '@terrace/dmn';
import { createCenteredBounds, expandBounds, getCenter } from '@terrace/layout';
import { getLabelBounds } from '@terrace/render';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BaseTextInput } from '../../../components/BaseTextInput';
import { IconButton } from '../../../components/IconButton';
import { useDraftText } from '../../../hooks/useDraftText';
import { useKeyPresses } from '../../../hooks/useKeyPresses';
import { createThemedStyles, RADIUS, SPACING, TEXT_STYLES, TOUCH_TARGET_PT } from '../../../theme';
import { finishRenaming, useCanvasStore } from './canvasStore';
import { createRenameEdit } from './elementActions';
import { clampBounds, toViewBounds } from './viewport/viewport';
import { getFreeArea, revealKeys, useViewportStore } from './viewport/viewportStore';

const FIELD_WIDTH_PT = { min: 176, max: 320 };
const ANNOTATION_FIELD_WIDTH_PT = 260;
const MAX_COVERED_HEIGHT_PT = 160;
const BORDER_WIDTH_PT = 2;
/** Gives a trailing line break a height in the text that sizes the field. */
const ZERO_WIDTH_SPACE = '\u200B';

function LabelInput({ shape, element }: { readonly shape: Shape; readonly element: DmnElement }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const viewportState = useViewportStore();
  const [height, setHeight] = useState(TOUCH_TARGET_PT);
  const isAnnotation = shape.kind === 'textAnnotation';
  const draft = useDraftText(element.name, createRenameEdit(shape.key, element));
  const closeField = (): void => finishRenaming(shape.key);

  useEffect(() => {
    revealKeys([shape.key]);
    // On iOS, `autoFocus` would ignore `selectTextOnFocus`.
    inputRef.current?.focus();
  }, [shape.key]);

  useKeyPresses(({ key, hasPrimary }) => {
    if (key !== 'Escape' && !(key === 'Enter' && hasPrimary)) return false;
    if (key === 'Escape') draft.discardDraft();
    closeField();
    return true;
  });

  const area = expandBounds(getFreeArea(viewportState), -SPACING.sm);
  const isLeftAligned = isAnnotation || isContainerShape(shape);
  // The field covers a shape whose name is centered, so that no part of that shows beside it.
  const label = toViewBounds(
    viewportState.viewport,
    isLeftAligned ? getLabelBounds(shape) : expandBounds(shape.bounds, BORDER_WIDTH_PT),
  );
  const minWidth = isAnnotation ? ANNOTATION_FIELD_WIDTH_PT : FIELD_WIDTH_PT.min;
  const width = Math.min(Math.max(label.width, minWidth), FIELD_WIDTH_PT.max);
  const maxHeight = Math.max(TOUCH_TARGET_PT, area.height);
  const minHeight = isLeftAligned ? 0 : Math.min(label.height, MAX_COVERED_HEIGHT_PT, maxHeight);
  const centered = createCenteredBounds(getCenter(label), { width, height });
  const { x, y } = clampBounds(isLeftAligned ? { ...centered, x: label.x - SPACING.sm } : centered, area);
  const textStyle = [styles.text, isAnnotation ? styles.annotation : styles.name, !isLeftAligned && styles.centered];

  return (
    <View
      testID="rename-field"
      style={[styles.field, { left: x, top: y, width, minHeight, maxHeight }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.inputFrame, { maxHeight: maxHeight - 2 * BORDER_WIDTH_PT }]}>
        <AppText aria-hidden style={[textStyle, styles.sizer]}>
          {draft.text + ZERO_WIDTH_SPACE}
        </AppText>
        <BaseTextInput
          ref={inputRef}
          label={t(isAnnotation ? 'canvas.rename.annotation' : 'canvas.rename.name')}
          placeholder={t(isAnnotation ? 'canvas.rename.annotationPlaceholder' : 'canvas.rename.namePlaceholder')}
          value={draft.text}
          // Android runs the effect's `focus` before the input is attached, which opens no keyboard.
          autoFocus={Platform.OS === 'android'}
          multiline
          selectTextOnFocus={!isAnnotation}
          blurOnSubmit={!isAnnotation}
          enterKeyHint={isAnnotation ? 'enter' : 'done'}
          style={[textStyle, StyleSheet.absoluteFill]}
          onChangeText={draft.changeText}
          onSubmitEditing={isAnnotation ? undefined : closeField}
          onBlur={closeField}
        />
      </View>
      {isAnnotation && <IconButton icon="check" color="selection" label={t('common.done')} onPress={closeField} />}
    </View>
  );
}

/** Edits a label in place, at a readable size whatever the zoom, and always above the keyboard. */
export function RenameField({
  document,
  diagram,
}: {
  readonly document: DmnDocument;
  readonly diagram: Diagram;
}): ReactNode {
  const renamingKey = useCanvasStore((state) => state.renamingKey);
  const shape = renamingKey === null ? undefined : diagram.shapesByKey.get(renamingKey);
  const element = shape && findElement(document, shape.elementKey);
  return shape && element && <LabelInput key={shape.key} shape={shape} element={element} />;
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  field: {
    ...floatingSurface,
    position: 'absolute',
    flexDirection: 'row',
    borderWidth: BORDER_WIDTH_PT,
    borderColor: colors.selection,
    borderRadius: RADIUS.field,
  },
  inputFrame: { flex: 1, alignSelf: 'center', overflow: 'hidden' },
  // iOS gives a multiline input a top padding of its own, which only `paddingTop` replaces.
  text: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.md, textAlignVertical: 'top' },
  name: TEXT_STYLES.bodyStrong,
  annotation: TEXT_STYLES.body,
  centered: { textAlign: 'center' },
  sizer: { opacity: 0 },
}));
