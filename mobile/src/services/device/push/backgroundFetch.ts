import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { storesLoaded } from '../../../store/persisted';
import { useSession } from '../../../store/session';
import { syncInbox } from '../../api/inbox';

const taskName = 'fetch-inbox';

// The system starts the app without a screen for this, so it is defined as the module loads.
defineTask(taskName, async () => {
  try {
    await storesLoaded();
    if (useSession.getState().token) await syncInbox();
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  }
});

/** The interval, in minutes, is a wish: the system decides. */
export const setBackgroundFetch = (on: boolean): Promise<void> =>
  on ? registerTaskAsync(taskName, { minimumInterval: 15 }) : unregisterTaskAsync(taskName);
