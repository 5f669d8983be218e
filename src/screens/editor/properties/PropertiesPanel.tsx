import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormScrollView } from '../../../components/FormScrollView';
import { SPACING } from '../../../theme';
import { ConnectionProperties } from './ConnectionProperties';
import { ElementProperties } from './ElementProperties';
import { ModelProperties } from './ModelProperties';
import { SelectionProperties } from './SelectionProperties';
import { useSubject, type Subject } from './useSubject';

function SubjectProperties({ subject }: { readonly subject: Subject }): ReactNode {
  switch (subject.type) {
    case 'model':
      return <ModelProperties />;
    case 'element':
      return <ElementProperties element={subject.element} isOnDiagram={subject.isOnDiagram} />;
    case 'connection':
      return <ConnectionProperties connection={subject.connection} />;
    case 'several':
      return <SelectionProperties />;
  }
}

/** The properties of the selection, or of the model while nothing is selected. */
export const PropertiesPanel = memo(function PropertiesPanel(props: { horizontalPadding: number }): ReactNode {
  const subject = useSubject();
  // The key gives each element its own fields and starts its form at the top.
  return (
    <FormScrollView
      key={subject.type === 'element' ? subject.element.key : subject.type}
      contentStyle={[styles.content, { paddingHorizontal: props.horizontalPadding }]}
    >
      <SubjectProperties subject={subject} />
    </FormScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
