import type { Expression, FunctionExpression, NamedExpression, RelationExpression } from '@terrace/dmn';
import { measureText } from '@terrace/render';
import { useContext, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SPACING, TEXT_STYLES } from '../../../theme';
import { FeelText } from '../feel/FeelText';
import { formatParameters } from '../parameters/formatParameters';
import { LabeledRow, PagedList, useBoxStyles, VariableLabel } from './Box';
import { AvailableWidthContext, RevealTargetContext } from './boxContexts';
import { TableBox } from './TableBox';

const BOX_FRAME_WIDTH_PT = 2 * SPACING.md + 4;
const MAX_LABEL_WIDTH_PT = 200;
/** On a narrow screen, a label wraps between words rather than take more than this share of the available width. */
const MAX_LABEL_WIDTH_RATIO = 0.36;
const WRAPPED_LABEL_WIDTH_PT = 120;
/** Boxes that leave their text less than this scroll sideways. */
const MIN_TEXT_WIDTH_PT = 160;
const MAX_RELATION_COLUMN_WIDTH_PT = 320;
const MAX_TEXT_WIDTH_PT = 720;
const INDEX_WIDTH_PT = 56;
const KEYWORD_WIDTH_PT = 100;
const SAMPLED_ITEM_COUNT = 100;

type Part = readonly [keyword: string, expression: Expression | undefined];

/** Returns the width of a box that fits the widest of `texts`, up to `maxWidth`. */
function fitWidth(texts: readonly string[], maxWidth: number, fontScale: number): number {
  const widthEm = texts.reduce((width, text) => Math.max(width, measureText(text.slice(0, 80), 'monospace')), 2);
  return Math.ceil(Math.min(widthEm * TEXT_STYLES.codeSmall.fontSize + BOX_FRAME_WIDTH_PT, maxWidth) * fontScale);
}

function TextBox({ text, isFeel = true }: { readonly text: string; readonly isFeel?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useBoxStyles();
  const { fontScale } = useWindowDimensions();
  const textWidth = useContext(AvailableWidthContext) - BOX_FRAME_WIDTH_PT;
  const textStyle = { maxWidth: Math.min(MAX_TEXT_WIDTH_PT, Math.max(MIN_TEXT_WIDTH_PT * fontScale, textWidth)) };
  return (
    <View style={[styles.box, styles.stack]}>
      {text.trim() === '' ? (
        <AppText variant="caption" color="textSecondary">
          {t('logic.boxed.empty')}
        </AppText>
      ) : (
        <FeelText
          selectable
          text={text.trim()}
          dialect={isFeel ? 'expression' : undefined}
          style={[TEXT_STYLES.codeSmall, textStyle]}
        />
      )}
    </View>
  );
}

function EntryRows({ entries }: { readonly entries: readonly NamedExpression[] }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const labels = entries
    .slice(0, SAMPLED_ITEM_COUNT)
    .flatMap(({ variable }) => (variable ? [variable.name, variable.typeRef ?? ''] : [t('logic.boxed.result')]));
  const sharedWidth = Math.max(WRAPPED_LABEL_WIDTH_PT, useContext(AvailableWidthContext) * MAX_LABEL_WIDTH_RATIO);
  const words = labels.flatMap((label) => label.split(' '));
  const labelWidth = Math.max(
    fitWidth(words, MAX_LABEL_WIDTH_PT, fontScale),
    fitWidth(labels, Math.min(MAX_LABEL_WIDTH_PT, sharedWidth), fontScale),
  );
  return (
    <PagedList
      items={entries}
      getExpression={(entry) => entry.expression}
      renderItem={({ key, variable, expression }) => (
        <LabeledRow key={key} labelWidth={labelWidth} label={<VariableLabel variable={variable} />}>
          <ExpressionBox expression={expression} />
        </LabeledRow>
      )}
    />
  );
}

function KeywordRow({ keyword, children }: { readonly keyword: string; readonly children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const label = (
    <AppText variant="codeSmall" color="syntaxKeyword">
      {keyword}
    </AppText>
  );
  return (
    <LabeledRow label={label} labelWidth={KEYWORD_WIDTH_PT * fontScale}>
      {children}
    </LabeledRow>
  );
}

function renderParts(parts: readonly Part[]): ReactNode {
  return parts.map(([keyword, expression]) => (
    <KeywordRow key={keyword} keyword={keyword}>
      <ExpressionBox expression={expression} />
    </KeywordRow>
  ));
}

function IndexRow({ index, children }: { readonly index?: number; readonly children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const label = index !== undefined && (
    <AppText variant="caption" color="textSecondary">
      {index + 1}
    </AppText>
  );
  return (
    <LabeledRow label={label} labelWidth={INDEX_WIDTH_PT * fontScale}>
      {children}
    </LabeledRow>
  );
}

function RelationRows({ relation: { columns, rows } }: { readonly relation: RelationExpression }): ReactNode {
  const styles = useBoxStyles();
  const { fontScale } = useWindowDimensions();
  const sampledRows = rows.slice(0, SAMPLED_ITEM_COUNT);
  const widths = columns.map(({ name, typeRef }, columnIndex) => {
    const items = sampledRows.map((row) => row.items[columnIndex]);
    const texts = items.map((item) => (item?.kind === 'literal' ? item.text : ''));
    const hasNestedBoxes = items.some((item) => item !== undefined && item.kind !== 'literal');
    const width = fitWidth([name, typeRef ?? '', ...texts], MAX_RELATION_COLUMN_WIDTH_PT, fontScale);
    return hasNestedBoxes ? { minWidth: MAX_RELATION_COLUMN_WIDTH_PT } : { width };
  });
  return (
    <>
      <IndexRow>
        {columns.map((column, columnIndex) => (
          <View key={column.key} style={[styles.stack, widths[columnIndex]]}>
            <View style={[styles.box, styles.stack, styles.heading]}>
              <VariableLabel variable={column} />
            </View>
          </View>
        ))}
      </IndexRow>
      <PagedList
        items={rows}
        getExpression={(row) => row}
        renderItem={({ key, items }, index) => (
          <IndexRow key={key} index={index}>
            {Array.from({ length: Math.max(items.length, columns.length) }, (_, columnIndex) => (
              <View key={columnIndex} style={[styles.stack, widths[columnIndex]]}>
                <ExpressionBox expression={items[columnIndex]} />
              </View>
            ))}
          </IndexRow>
        )}
      />
    </>
  );
}

function FunctionRows({ expression }: { readonly expression: FunctionExpression }): ReactNode {
  const styles = useBoxStyles();
  return (
    <>
      <View style={[styles.row, styles.heading, { flexGrow: 0 }]}>
        <View style={styles.box}>
          <AppText variant="captionStrong">{expression.functionKind}</AppText>
        </View>
        <TextBox text={formatParameters(expression.parameters)} isFeel={false} />
      </View>
      <ExpressionBox expression={expression.body} />
    </>
  );
}

function ExpressionRows({ expression }: { readonly expression: Expression }): ReactNode {
  const styles = useBoxStyles();
  switch (expression.kind) {
    case 'literal':
      return <TextBox text={expression.text} />;
    case 'unknown':
      return <TextBox text={expression.xml} isFeel={false} />;
    case 'decisionTable':
      return <TableBox table={expression} />;
    case 'context':
      return expression.entries.length === 0 ? <TextBox text="" /> : <EntryRows entries={expression.entries} />;
    case 'invocation':
      return (
        <>
          <View style={styles.heading}>
            <ExpressionBox expression={expression.callee} />
          </View>
          <EntryRows entries={expression.bindings} />
        </>
      );
    case 'function':
      return <FunctionRows expression={expression} />;
    case 'relation':
      return <RelationRows relation={expression} />;
    case 'list':
      return expression.items.length === 0 ? (
        <TextBox text="" />
      ) : (
        <PagedList
          items={expression.items}
          getExpression={(item) => item}
          renderItem={(item, index) => (
            <IndexRow key={item.key} index={index}>
              <ExpressionBox expression={item} />
            </IndexRow>
          )}
        />
      );
    case 'conditional':
      return renderParts([
        ['if', expression.condition],
        ['then', expression.consequent],
        ['else', expression.alternative],
      ]);
    case 'filter':
      return renderParts([
        ['in', expression.collection],
        ['[ match ]', expression.match],
      ]);
    case 'for':
    case 'every':
    case 'some':
      return (
        <>
          <KeywordRow keyword={expression.kind}>
            <TextBox text={expression.variableName} />
          </KeywordRow>
          {renderParts([
            ['in', expression.collection],
            [expression.kind === 'for' ? 'return' : 'satisfies', expression.body],
          ])}
        </>
      );
  }
}

/** An expression in the standard's boxed notation, with those nested in it. */
export function ExpressionBox({ expression }: { readonly expression: Expression | undefined }): ReactNode {
  const styles = useBoxStyles();
  const target = useContext(RevealTargetContext);
  const boxRef = useRef<View>(null);
  const rows = expression ? <ExpressionRows expression={expression} /> : <TextBox text="" />;
  if (target === null || target.expressionKey !== expression?.key) {
    return <View style={styles.stack}>{rows}</View>;
  }
  return (
    <View
      ref={boxRef}
      testID="revealed-box"
      style={[styles.stack, styles.revealed]}
      onLayout={() => boxRef.current && target.scrollToBox(boxRef.current)}
    >
      {rows}
      <View style={styles.revealFrame} />
    </View>
  );
}
