import type { ReactElement } from 'react';
import { SearchScreen } from '../../../features/catalogue/index.ts';
import { PeopleResults } from '../../../features/friends/index.ts';
import { TitleRow } from '../../../features/library/index.ts';

export default function SearchRoute(): ReactElement {
  return (
    <SearchScreen
      renderResult={(title) => <TitleRow title={title} />}
      renderPeople={(query) => <PeopleResults query={query} />}
    />
  );
}
