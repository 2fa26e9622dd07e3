export { fakeHealth } from './fake-health';
export { FakeHealthControls, FakeHealthPrompt } from './fake-health-controls';
