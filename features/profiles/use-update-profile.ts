import { put, type Draft } from '@/core/records';
import { useProfile } from '@/hooks/use-profile';
import { useSave } from '@/hooks/use-save';

/** Changes some fields of the open profile, and keeps the others as they are when it is saved. */
export function useUpdateProfile(): (changes: Partial<Draft<'profile'>>) => Promise<boolean> {
  const { id } = useProfile();
  const save = useSave();
  return (changes) =>
    save(async (read) =>
      (await read('profile', id))
        .filter((profile) => profile.id === id)
        .map((profile) => put('profile', { ...profile, ...changes })),
    );
}
