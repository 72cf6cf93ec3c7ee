import { router } from 'expo-router';

export function openMemberProfile({ handle }: { handle: string }): void {
  router.push(`/member/${handle}`);
}

export function openPeopleSearch(): void {
  router.navigate('/search?mode=people');
}
