import { useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { putItem, removeItem } from '@/utils/list-edits';

/** The props of a sheet that edits one item of a list in the form. */
export interface ItemSheetProps<Item> {
  item: Item;
  onSave: (item: Item) => void;
  /** Undefined for an item that is not in the list yet. */
  onRemove?: () => void;
  onClose: () => void;
}

interface DraftList<Item> {
  /** Null while no item is open. */
  sheetProps: ItemSheetProps<Item> | null;
  openItem: (item: Item) => void;
  createId: () => string;
}

export function useDraftList<Item extends { id: string }>(
  items: Item[],
  onChange: (items: Item[]) => void,
): DraftList<Item> {
  const { crypto: cryptoService } = useServices();
  const [openedItem, setOpenedItem] = useState<Item | null>(null);

  function changeItems(nextItems: Item[]): void {
    onChange(nextItems);
    setOpenedItem(null);
  }

  const sheetProps = openedItem && {
    item: openedItem,
    onSave: (item: Item) => changeItems(putItem(items, item)),
    onRemove: items.some(({ id }) => id === openedItem.id)
      ? () => changeItems(removeItem(items, openedItem.id))
      : undefined,
    onClose: () => setOpenedItem(null),
  };
  return { sheetProps, openItem: setOpenedItem, createId: () => cryptoService.createUuid() };
}
