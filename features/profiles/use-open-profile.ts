import { useEffect, useState } from 'react';

import { useProfiles } from '@/hooks/use-records';
import { useSession } from '@/hooks/use-session';

import type { ProfileAccess } from './profile-access';
import { useLongAbsence } from './use-long-absence';
import { useProfileLinks } from './use-profile-links';

const LAST_OPENED = ['account', 'openProfile'] as const;

interface Visit {
  profileId: unknown;
  /** The hashes of the PINs entered on this visit. Only memory holds them, so a launch asks again. */
  entered: readonly string[];
}

/** Which profile is open: the one a link names, the one last chosen, or the only one. */
export function useOpenProfile() {
  const { journal } = useSession();
  const profiles = useProfiles();
  const [visit, setVisit] = useState<Visit>(() => ({
    profileId: journal.preference(...LAST_OPENED),
    entered: [],
  }));

  // A link counts once, when it arrives, so that another profile can be chosen afterwards.
  const links = useProfileLinks();
  const [followedLinks, setFollowedLinks] = useState('');
  const arrived = links !== followedLinks && profiles.length > 0;
  if (arrived) setFollowedLinks(links);

  const profile =
    profiles.find(({ id }) => arrived && links.includes(id) && id !== visit.profileId) ??
    profiles.find(({ id }) => id === visit.profileId) ??
    (profiles.length === 1 ? profiles[0] : undefined);
  const profileId = profile?.id;
  if (profileId && profileId !== visit.profileId) setVisit({ profileId, entered: [] });

  useEffect(() => {
    if (!profileId || journal.preference(...LAST_OPENED) === profileId) return;
    // Unsaved, the next launch starts at the profile before this one, behind its own PIN.
    journal.setPreference(...LAST_OPENED, profileId).catch(() => undefined);
  }, [journal, profileId]);

  useLongAbsence(() => setVisit((current) => ({ ...current, entered: [] })));

  const access: ProfileAccess = {
    open: ({ id, pinHash }) => setVisit({ profileId: id, entered: pinHash ? [pinHash] : [] }),
    acceptPin: (pinHash) =>
      setVisit((current) => ({ ...current, entered: [...current.entered, pinHash] })),
  };
  const pinHash = profile?.pinHash;
  return {
    profile,
    access,
    hasProfiles: profiles.length > 0,
    locked: Boolean(pinHash && !visit.entered.includes(pinHash)),
  };
}
