import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { Divider } from './Divider';

/** A card of rows with a divider between each two. For a long list, use a FlatList. */
export function ListGroup({ children, style, ...viewProps }) {
  const styles = useLayoutStyles();
  return (
    <View {...viewProps} style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
