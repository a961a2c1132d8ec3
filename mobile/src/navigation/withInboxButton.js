import { InboxButton } from '../features/notification/components/InboxButton.js';

/** Gives a root tab's screen the inbox button as its `headerActions`. */
export function withInboxButton(TabScreen) {
  return function TabScreenWithInbox(props) {
    return <TabScreen {...props} headerActions={<InboxButton />} />;
  };
}
