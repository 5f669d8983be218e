import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { NodeKey } from '@terrace/dmn';

/** A cell or, without `ruleIndex`, a column header that the logic screen reveals. */
export interface LogicTarget {
  readonly tableKey: NodeKey;
  readonly ruleIndex?: number;
  readonly kind: 'input' | 'output' | 'annotation' | 'description';
  readonly columnIndex: number;
}

export type RouteParameters = {
  Start: undefined;
  Editor: undefined;
  Logic: {
    readonly elementKey: NodeKey;
    readonly target?: LogicTarget;
    /** The part of a boxed expression to highlight and scroll to. */
    readonly expressionKey?: NodeKey;
  };
  Problems: undefined;
  Find: undefined;
  Xml: undefined;
  Export: undefined;
  Settings: undefined;
  Licenses: undefined;
};

export type RouteName = keyof RouteParameters;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParameters, Name>;

/** The screens that show the open document. */
export const DOCUMENT_ROUTES: readonly RouteName[] = ['Editor', 'Logic', 'Problems', 'Find', 'Xml', 'Export'];

export const ALL_ROUTES: readonly RouteName[] = ['Start', 'Settings', 'Licenses', ...DOCUMENT_ROUTES];
