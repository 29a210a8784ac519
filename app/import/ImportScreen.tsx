import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { FieldNote } from '@/components/common/FormRow';
import { Form, Page } from '@/components/common/Page';
import { Card, ProgressBar } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import type { ScreenProps } from '@/components/routes';
import { FORMAT_NAMES, IMPORT_FORMATS } from '@/domain/import/formats';
import type { ImportFormat } from '@/domain/import/formats';
import { confirmImport, pickImportFile, resetImport, useImportStage } from '@/stores/importing';
import { Preview, Summary } from './ImportReport';

const FORMATS = IMPORT_FORMATS.map((value) => ({ value, label: FORMAT_NAMES[value] }));

const HINTS: Record<ImportFormat, string> = {
  text: 'The file becomes one note. Lines that start with “- [ ]” become a checklist.',
  markdown: 'The file becomes one note, with its headings, bold, italic, lists and checklists.',
  csv: 'Each row becomes a task. It needs a Title column; Date, Time, Done and Notes are optional.',
  keep: 'Export Keep at Google Takeout and pick the zip file. Images and recordings are left out.',
};

export default function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const stage = useImportStage();
  const [format, setFormat] = useState<ImportFormat>('text');
  useEffect(() => resetImport, []);

  function action(): ReactElement | null {
    switch (stage.name) {
      case 'choosing':
        return <Button look="solid" label="Pick a file" onPress={() => pickImportFile(format)} />;
      case 'reading':
        return <Button label="Cancel" onPress={resetImport} />;
      case 'preview':
        return (
          <>
            <Button label="Cancel" onPress={resetImport} />
            {stage.contents.tasks.length + stage.contents.notes.length > 0 && (
              <Button look="solid" label="Import" onPress={confirmImport} />
            )}
          </>
        );
      case 'saving':
        return null;
      case 'summary':
        return <Button look="solid" label="Done" onPress={() => navigation.goBack()} />;
    }
  }

  return (
    <Page title="Import" actions={action()}>
      <Form key={stage.name}>
        {stage.name === 'choosing' && (
          <>
            <Card>
              <Words tone="secondText">{HINTS[format]}</Words>
            </Card>
            <ChoiceRow
              label="Format"
              options={FORMATS}
              value={format}
              onChange={(picked) => {
                setFormat(picked);
                resetImport();
              }}
            />
            <FieldNote error={stage.error} />
          </>
        )}
        {stage.name === 'reading' && <ProgressBar label="Reading" fraction={stage.fraction} />}
        {stage.name === 'preview' && <Preview {...stage} />}
        {stage.name === 'saving' && <ProgressBar label="Importing" fraction={stage.fraction} />}
        {stage.name === 'summary' && <Summary {...stage} />}
      </Form>
    </Page>
  );
}
