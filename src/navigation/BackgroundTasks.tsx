import {useArticles} from '../hooks/useArticles';
import {useAssetSync} from '../hooks/useAssetSync';
import {useBills} from '../hooks/useBills';
import {useGiftCards} from '../hooks/useGiftCards';
import {useLanguageSync} from '../hooks/useLanguageSync';
import {useNotifications} from '../hooks/useNotifications';
import {usePushNotifications} from '../hooks/usePushNotifications';
import {useClosedRequests, useOpenRequests, useStatusEvents} from '../hooks/useRequests';

/** Runs for the whole session, whichever screen is open. */
export function BackgroundTasks() {
  useAssetSync();
  useLanguageSync();
  usePushNotifications();
  const {data: openRequests, isLive} = useOpenRequests();

  // Prefetching waits until Home has its data.
  return (
    isLive && (
      <>
        <ListPrefetch />
        {openRequests?.map(({id}) => (
          <TimelinePrefetch key={id} requestId={id} />
        ))}
      </>
    )
  );
}

/** Caches the lists for offline use before they are opened. */
function ListPrefetch() {
  useArticles();
  useBills();
  useClosedRequests();
  useGiftCards();
  useNotifications();
  return null;
}

function TimelinePrefetch({requestId}: {requestId: string}) {
  useStatusEvents(requestId);
  return null;
}
