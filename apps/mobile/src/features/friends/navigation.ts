import { router } from 'expo-router';

export function openMemberProfile({ id }: { id: string }): void {
  router.push(`/member/${id}`);
}

export function openPeopleSearch(): void {
  router.navigate('/search?mode=people');
}
