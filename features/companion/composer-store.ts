import { createStore } from 'zustand/vanilla';

import type { LocalDate } from '@/core/dates';
import { newId } from '@/services/ids';
import type { Session } from '@/services/session';
import { sayNotSaved } from '@/services/toasts';

import { askCompanion } from './companion-calls';
import { failureOf, type Failure } from './failures';
import type { Attachment } from './pick-attachment';

export interface WorkoutRef {
  id: string;
  date: LocalDate;
}

interface Draft {
  text: string;
  workout: WorkoutRef | null;
  /** Set at the first try and kept until the question changes, so a retry doubles nothing. */
  sentAs: string | null;
}

interface ComposerState extends Draft {
  /** In memory only. */
  attachment: Attachment | null;
  sendingSince: number | null;
  failure: Failure | null;
}

const DRAFT = 'companion.draft';
const BLANK = { text: '', sentAs: null, attachment: null, sendingSince: null, failure: null };

function createComposer(session: Session, profileId: string) {
  const { journal } = session;
  const store = createStore<ComposerState>(() => ({
    ...BLANK,
    workout: null,
    ...(journal.preference(profileId, DRAFT) as Draft | undefined),
  }));

  store.subscribe(({ text, workout, sentAs, attachment }, before) => {
    if (attachment !== before.attachment) before.attachment?.discard();
    if (text === before.text && workout === before.workout && sentAs === before.sentAs) return;
    journal
      .setPreference(profileId, DRAFT, { text, workout, sentAs } satisfies Draft)
      .catch(sayNotSaved);
  });

  /** Ends a try, unless the person has moved on from its question. */
  function settle(id: string, outcome: Partial<ComposerState>) {
    if (store.getState().sentAs === id) store.setState(outcome);
  }

  /** The workout stays linked, for the questions that follow. */
  const markAnswered = (id: string) => settle(id, BLANK);

  const edit = (change: Partial<Pick<ComposerState, 'text' | 'workout' | 'attachment'>>) =>
    store.setState(({ sendingSince }) =>
      sendingSince ? change : { ...change, sentAs: null, failure: null },
    );

  return {
    store,
    markAnswered,
    edit,
    link: ({ id, date }: WorkoutRef) => edit({ workout: { id, date } }),

    send(today: LocalDate, workoutId: string | undefined) {
      const { text, sentAs, attachment, sendingSince } = store.getState();
      if (sendingSince) return;
      const id = sentAs ?? newId();
      store.setState({ sentAs: id, sendingSince: Date.now(), failure: null });
      askCompanion(session, { id, profileId, today, text, workoutId }, attachment).then(
        () => markAnswered(id),
        (error: unknown) => settle(id, { sendingSince: null, failure: failureOf(error) }),
      );
    },
  };
}

export type Composer = ReturnType<typeof createComposer>;

const composers = new WeakMap<Session, Map<string, Composer>>();

/** One for each profile. It outlives the screen, so a question under way survives a switch. */
export function composerOf(session: Session, profileId: string): Composer {
  const ofSession = composers.get(session) ?? new Map<string, Composer>();
  const composer = ofSession.get(profileId) ?? createComposer(session, profileId);
  composers.set(session, ofSession.set(profileId, composer));
  return composer;
}
