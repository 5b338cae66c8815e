import {Divider} from '@rneui/themed';
import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from './Card';

/** A card of rows with a divider between each two. */
export function ListCard({children}: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 0, paddingVertical: 0}});
