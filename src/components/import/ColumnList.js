import { useState } from 'react';
import { View } from 'react-native';
import { useImportStyles } from '../../styles/importStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { IMPORT_FIELD_LABELS } from '../../utils/importFields';
import { normalizeForSearch } from '../../utils/names';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { SearchField } from '../common/SearchField';
import { SectionHeading } from '../common/SectionHeading';
import { Touchable } from '../common/Touchable';

/** The number of columns that a group shows at a time. A file with more columns also gets a search field. */
const PAGE_SIZE = 15;

function ColumnRow({ column: { header, samples, field }, onPress }) {
  const styles = useImportStyles();
  const layoutStyles = useLayoutStyles();
  const fieldLabel = IMPORT_FIELD_LABELS[field] ?? "Don't import";
  const color = field ? 'accent' : 'neutral';
  return (
    <Touchable
      aria-label={`${header}: ${fieldLabel}`}
      accessibilityHint={samples}
      onPress={onPress}
      style={layoutStyles.listRow}
    >
      <View style={layoutStyles.fill}>
        <AppText variant="strong" numberOfLines={2}>
          {header}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {samples}
        </AppText>
      </View>
      <View style={[styles.fieldChoice, !field && styles.emptyFieldChoice]}>
        <AppText variant="label" color={color} style={layoutStyles.shrink}>
          {fieldLabel}
        </AppText>
        <Icon name="chevron-down" size={14} color={color} />
      </View>
    </Touchable>
  );
}

function ColumnGroup({ title, columns, onPressColumn }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (columns.length === 0) return null;
  return (
    <>
      <SectionHeading title={`${title} (${columns.length})`} />
      <ListGroup>
        {columns.slice(0, visibleCount).map((column) => (
          <ColumnRow key={column.index} column={column} onPress={() => onPressColumn(column)} />
        ))}
        {columns.length > visibleCount && (
          <Button
            label="Show more columns"
            variant="plain"
            isCompact
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </>
  );
}

/** Lists `columns`, each `{ index, header, samples, field }`, grouped by whether they are imported. */
export function ColumnList({ columns, isUnmappedFirst, onPressColumn }) {
  const [search, setSearch] = useState('');
  const normalizedSearch = normalizeForSearch(search.trim());
  const matches = columns.filter(({ header }) => normalizeForSearch(header).includes(normalizedSearch));
  const mappedGroup = { title: 'Columns to import', columns: matches.filter(({ field }) => field) };
  const unmappedGroup = { title: 'Columns left out', columns: matches.filter(({ field }) => !field) };
  const groups = isUnmappedFirst ? [unmappedGroup, mappedGroup] : [mappedGroup, unmappedGroup];

  return (
    <>
      {columns.length > PAGE_SIZE && (
        <SearchField label="Find a column" value={search} onChangeText={setSearch} />
      )}
      {matches.length === 0 && <AppText color="textSecondary">No column has that name.</AppText>}
      {groups.map((group) => (
        <ColumnGroup key={group.title} {...group} onPressColumn={onPressColumn} />
      ))}
    </>
  );
}
