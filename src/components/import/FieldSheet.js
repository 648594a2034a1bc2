import { Fragment } from 'react';
import { IMPORT_FIELD_GROUPS } from '../../utils/importFields';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** Lets the user choose the field of `column`: `onSelect(field | null)`. */
export function FieldSheet({ column, onSelect, onClose }) {
  const renderOption = ({ field, label, hint }) => (
    <ListRow
      key={label}
      title={label}
      subtitle={hint}
      isSelected={field === column.field}
      onPress={() => {
        onClose();
        onSelect(field);
      }}
    />
  );

  return (
    <BottomSheet title={`What's in “${column.header}”?`} onClose={onClose}>
      <AppText color="textSecondary" numberOfLines={2}>
        {column.samples}
      </AppText>
      <ListGroup>{renderOption({ field: null, label: "Don't import" })}</ListGroup>
      {IMPORT_FIELD_GROUPS.map(({ title, fields }) => (
        <Fragment key={title}>
          <AppText role="heading" variant="overline" color="textSecondary">
            {title}
          </AppText>
          <ListGroup>{fields.map(renderOption)}</ListGroup>
        </Fragment>
      ))}
    </BottomSheet>
  );
}
