import type { TitleKey } from '@tracker/core/catalogue';
import {
  createDataSetTitle,
  type DataSetTitle,
  type DataSetTitleFields,
  type TitleIndex,
} from '../../dev/sample-catalogue/index.ts';

/** Lets a test edit the titles of a running catalogue server. */
export function createTitleControls(index: TitleIndex, onChange?: (title: DataSetTitle) => void) {
  function getTitle(titleKey: TitleKey) {
    const title = index.getTitle(titleKey);
    if (!title) throw new Error(`The data set has no title with the key ${titleKey}`);
    return title;
  }

  function putTitle(title: DataSetTitle) {
    index.putTitle(title);
    onChange?.(title);
    return title;
  }

  return {
    getTitle,
    /** Replaces any title with the same key. */
    addTitle: (fields: DataSetTitleFields) => putTitle(createDataSetTitle(fields)),
    updateTitle: (titleKey: TitleKey, changes: Partial<DataSetTitle>) =>
      putTitle({ ...getTitle(titleKey), ...changes }),
    removeTitle(titleKey: TitleKey) {
      onChange?.(getTitle(titleKey));
      index.removeTitle(titleKey);
    },
  };
}
