import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { refreshRecentFiles } from '../../files/recentFiles';
import { useServices } from '../../hooks/useServices';
import { useFileStore, type ListedRecentFile } from '../../store/fileStore';

/** Follows the list only while the screen has the focus: each open and save changes it beneath the editor. */
export function useRecentFiles(): readonly ListedRecentFile[] | null {
  const services = useServices();
  const [recentFiles, setRecentFiles] = useState(useFileStore.getState().recentFiles);
  useFocusEffect(
    useCallback(() => {
      setRecentFiles(useFileStore.getState().recentFiles);
      void refreshRecentFiles(services);
      return useFileStore.subscribe((state) => setRecentFiles(state.recentFiles));
    }, [services]),
  );
  return recentFiles;
}
