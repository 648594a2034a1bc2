import { Fragment, useState } from 'react';
import { FlatList } from 'react-native';
import { formatCount } from '../../utils/numbers';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { ListGroup } from '../common/ListGroup';

const INLINE_ITEM_COUNT = 5;

/** Shows the first `items` in a card, and all of them, which can be thousands, in a virtualized sheet. */
export function TruncatedList({ title, items, renderItem }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListGroup>
        {items.slice(0, INLINE_ITEM_COUNT).map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))}
        {items.length > INLINE_ITEM_COUNT && (
          <Button
            label={`See all ${formatCount(items.length)}`}
            variant="plain"
            isCompact
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isSheetOpen && (
        <BottomSheet title={title} isScrollable={false} onClose={() => setIsSheetOpen(false)}>
          <FlatList
            data={items}
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item }) => renderItem(item)}
            ItemSeparatorComponent={Divider}
            windowSize={5}
          />
        </BottomSheet>
      )}
    </>
  );
}
