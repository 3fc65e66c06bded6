import { buildAlbumListQuery } from '../api/albumQueries';
import { useApiClient } from './useApiClient';
import { useScreenQuery } from './useScreenQuery';
import { findById } from '../lib/findById';

export function useAlbums() {
    return useScreenQuery(buildAlbumListQuery(useApiClient()));
}

/** Reads one album from the list, so every listed album opens offline. `data` is null once gone. */
export function useAlbum(albumId) {
    return useScreenQuery({
        ...buildAlbumListQuery(useApiClient()),
        select: albums => findById(albums, albumId) ?? null,
    });
}
