import { buildAlbumListQuery } from '../api/albumQueries';
import { findById } from '../lib/findById';
import { useApiClient } from './useApiClient';
import { useScreenQuery } from './useScreenQuery';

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
