import { queryOptions } from '@tanstack/react-query';

import { zPhotoAlbumList } from './generated/schemas';

export function buildAlbumListQuery(apiClient) {
    return queryOptions({
        queryKey: ['albums'],
        queryFn: ({ signal }) => apiClient.get('/albums', { schema: zPhotoAlbumList, signal }),
        meta: { persistence: 'storage' },
    });
}
