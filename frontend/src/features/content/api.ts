import { usePagedQuery, type PagedQueryState } from '../../api/pagination';
import { useListItem } from '../../api/queries';
import { queryKeys } from '../../api/queryKeys';
import type { QueryState } from '../../api/queryState';
import type { Material, NewsItem } from '../../api/types';

export function useNews(): PagedQueryState<NewsItem> {
  return usePagedQuery({
    queryKey: queryKeys.news,
    fetchPage: (api, cursor) => api.get('/news', { query: { cursor } }),
  });
}

export function useNewsItem(id: string): QueryState<NewsItem> {
  return useListItem({
    list: useNews(),
    id,
    queryKey: queryKeys.newsItem(id),
    fetchItem: (api) => api.get('/news/{id}', { id }),
  });
}

export function useMaterials(): PagedQueryState<Material> {
  return usePagedQuery({
    queryKey: queryKeys.materials,
    fetchPage: (api, cursor) => api.get('/materials', { query: { cursor } }),
  });
}

export function useMaterial(id: string): QueryState<Material> {
  return useListItem({
    list: useMaterials(),
    id,
    queryKey: queryKeys.material(id),
    fetchItem: (api) => api.get('/materials/{id}', { id }),
  });
}
