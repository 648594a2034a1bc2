import { useState } from 'react';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { describeMissingFields, formatSamples } from '../../utils/importFields';
import { pluralize } from '../../utils/numbers';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { SectionHeading } from '../common/SectionHeading';
import { ColumnList } from './ColumnList';
import { FieldSheet } from './FieldSheet';
import { ImportErrorNotice } from './ImportErrorNotice';
import { PreviewCards } from './PreviewCards';

/** `importState` is the value of `useImport`. */
export function ColumnsStep({ file, importState, onPickFile, onContinue }) {
  const { preview, previewError, isPreviewLoading, retryPreview, options, changeOptions } = importState;
  const { previewRows, missingFields, rowsTotal } = preview;
  const [editedColumn, setEditedColumn] = useState(null);
  // Fixed at the start, so that the groups do not swap while the user works through them.
  const [isUnmappedFirst] = useState(missingFields.length > 0);
  const hasMissingFields = missingFields.length > 0;
  const mapping = options.mapping ?? preview.columns.map(({ field }) => field);
  const columns = preview.columns.map(({ index, header }) => ({
    index,
    header,
    field: mapping[index],
    samples: formatSamples(previewRows, index),
  }));
  useDiscardGuard(options.mapping !== null, {
    title: 'Discard this import?',
    message: 'Nothing has been imported, and your column choices will be lost.',
  });

  function selectField(selectedField) {
    changeOptions({
      mapping: mapping.map((field, index) => (index === editedColumn.index ? selectedField : field)),
    });
  }

  const footer = previewError ? (
    <>
      <ImportErrorNotice error={previewError} file={file} />
      <Button label="Retry" icon="refresh" onPress={retryPreview} />
    </>
  ) : (
    <>
      {hasMissingFields && <Notice tone="warning" message={describeMissingFields(missingFields)} />}
      <Button
        label="Continue"
        trailingIcon="arrow-forward"
        isLoading={isPreviewLoading}
        isDisabled={hasMissingFields}
        onPress={onContinue}
      />
    </>
  );

  return (
    <Page
      title="Check the columns"
      subtitle={`${pluralize(rowsTotal, 'row')} · ${file.name}`}
      footer={footer}
    >
      <SectionHeading title="Preview" action={{ label: 'Change file', onPress: onPickFile }} />
      <PreviewCards preview={preview} isOutdated={isPreviewLoading || Boolean(previewError)} />
      <ColumnList columns={columns} isUnmappedFirst={isUnmappedFirst} onPressColumn={setEditedColumn} />
      {editedColumn && (
        <FieldSheet column={editedColumn} onSelect={selectField} onClose={() => setEditedColumn(null)} />
      )}
    </Page>
  );
}
