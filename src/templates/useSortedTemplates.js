import {useStore} from 'zustand';
import {useStores} from '../stores/StoresContext';

export function useSortedTemplates() {
  const {libraryStore} = useStores();
  const templates = useStore(libraryStore, state => state.templates);
  return [...templates].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}
