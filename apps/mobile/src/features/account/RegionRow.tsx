import { FlashList } from '@shopify/flash-list';
import { getRegionName, searchRegions } from '@tracker/core/account';
import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { EmptyState, Icon, ListRow, SearchField, Sheet, Touchable } from '../../ui/index.ts';
import { getDeviceRegion } from './device-locale.ts';

interface RegionRowProps {
  region: string;
  onChange: (region: string) => void;
}

function RegionList({ region, onChange }: RegionRowProps): ReactElement {
  const [query, setQuery] = useState('');
  const pinnedCodes = [region, getDeviceRegion()];
  const regions = partition(searchRegions(query), ({ code }) => pinnedCodes.includes(code)).flat();

  return (
    <>
      <SearchField label="Search countries" value={query} onChangeText={setQuery} />
      <FlashList
        role="radiogroup"
        aria-label="Countries"
        data={regions}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState icon="globe" title="No country found" message="Try its English name." />
        }
        renderItem={({ item: { code, name } }) => (
          <Touchable
            role="radio"
            aria-label={name}
            aria-checked={code === region}
            onPress={() => onChange(code)}
          >
            <ListRow
              title={name}
              trailing={code === region && <Icon name="check" color="accentText" />}
            />
          </Touchable>
        )}
      />
    </>
  );
}

export function RegionRow({ region, onChange }: RegionRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function chooseRegion(code: string): void {
    setIsOpen(false);
    if (code !== region) onChange(code);
  }

  return (
    <>
      <ListRow
        icon="globe"
        title="Streaming region"
        subtitle={getRegionName(region)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Streaming region"
        isOpen={isOpen}
        isScrollable={false}
        onClose={() => setIsOpen(false)}
      >
        <RegionList region={region} onChange={chooseRegion} />
      </Sheet>
    </>
  );
}
