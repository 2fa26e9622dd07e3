export { fakeBilling } from './fake-store';
export { FakeStoreControls } from './fake-store-controls';
export { FakeStoreSheet } from './fake-store-sheet';
