import type { ToastKind } from './toastStore';
import type { DiagramEnvironment } from '../lib/diagram/reduceDiagram';
import type { KeyValueStorage } from '../lib/storage/keyValueStorage';
import type { WriteQueue } from '../lib/storage/writeQueue';

export interface StoreServices extends DiagramEnvironment {
  readonly storage: KeyValueStorage;
}

export interface StoreDependencies extends StoreServices {
  readonly writeQueue: WriteQueue;
  readonly showToast: (kind: ToastKind) => void;
}
