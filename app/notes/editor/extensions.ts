import {
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  ListItemBridge,
  OrderedListBridge,
  PlaceholderBridge,
  TaskListBridge,
} from '@10play/tentap-editor';

/**
 * `isLoadableDocument` mirrors the schema that these make. Images and links are left out, so
 * nothing pasted into a note can reach the network.
 */
export const EXTENSIONS = [
  CoreBridge,
  HistoryBridge,
  HardBreakBridge,
  BoldBridge,
  ItalicBridge,
  HeadingBridge.configureExtension({ levels: [1, 2, 3] }),
  BulletListBridge,
  OrderedListBridge,
  ListItemBridge,
  TaskListBridge.configureCSS(''),
  PlaceholderBridge.configureExtension({ placeholder: 'Write a note' }).configureCSS(''),
];
