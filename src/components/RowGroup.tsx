import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { AppText } from './AppText';
import { Hairline } from './Hairline';
import { Surface } from './Surface';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** Rows on one card, with hairlines between them. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? (
        <AppText role="heading" aria-level={2} variant="control" ink="muted" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Surface flush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
