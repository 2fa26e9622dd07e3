export const fakeBilling = null;
export const FakeStoreControls = () => null;
export const FakeStoreSheet = () => null;
