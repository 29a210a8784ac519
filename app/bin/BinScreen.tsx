import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { confirmLoss } from '@/components/common/dialogs';
import { Page } from '@/components/common/Page';
import { EmptyState, LoadFailure } from '@/components/common/states';
import { counted } from '@/domain/words';
import { emptyBin } from '@/services/bin';
import { core } from '@/services/wiring';
import { useBin } from '@/stores/bin';
import { attempt } from '@/stores/toasts';
import { BinRow } from './BinRow';

const PAGE_SIZE = 100;

async function confirmEmptying(total: number): Promise<void> {
  const message = `${counted(total, 'item')} will be deleted forever, with any attached files.`;
  if (await confirmLoss('Empty the bin?', message, 'Empty bin')) {
    await attempt("Couldn't empty the bin", () => emptyBin(core));
  }
}

export function BinScreen(): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data, failure, retry } = useBin(limit);

  if (failure || !data?.total) {
    return (
      <Page title="Bin">
        {failure ? (
          <LoadFailure what="the Bin" cause={failure} retry={retry} />
        ) : (
          data && <EmptyState message="Bin is empty" />
        )}
      </Page>
    );
  }
  return (
    <Page
      title="Bin"
      actions={<Button label="Empty bin" destructive onPress={() => confirmEmptying(data.total)} />}
    >
      <FlashList
        data={data.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <BinRow item={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => data.total > limit && setLimit(data.items.length + PAGE_SIZE)}
      />
    </Page>
  );
}
