export { createApp } from './create-app';
export { JournalLayout } from './journal-layout';
export { RootLayout } from './root-layout';
export { TabsLayout } from './tabs-layout';
