export const fakeHealth = null;
export const FakeHealthControls = () => null;
export const FakeHealthPrompt = () => null;
