import { FileText, Images, ListOrdered, Newspaper, type LucideIcon } from 'lucide-react';

export const EDITORIAL_COLLECTIONS = ['articles', 'tenders', 'galleryItems', 'guides'] as const;
export type EditorialCollection = (typeof EDITORIAL_COLLECTIONS)[number];

/** The collections that are edited in forms. The rest are in the workbook. */
export type FormCollection = EditorialCollection | 'notices';

export const COLLECTION_ICONS: Record<EditorialCollection, LucideIcon> = {
  articles: Newspaper,
  tenders: FileText,
  galleryItems: Images,
  guides: ListOrdered,
};
