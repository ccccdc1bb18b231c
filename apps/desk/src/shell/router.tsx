import { createHashRouter, Navigate } from 'react-router';
import { HistoryPage } from '../features/history/HistoryPage';
import { NoticeFields } from '../features/notices/NoticeFields';
import { NoticesPage } from '../features/notices/NoticesPage';
import { EDITORIAL_COLLECTIONS } from '../features/records/collections';
import { EditorialFields } from '../features/records/EditorialFields';
import { RecordFormPage } from '../features/records/RecordFormPage';
import { RecordListPage } from '../features/records/RecordListPage';
import { SignOut } from '../features/session/SignOut';
import { TablesPage } from '../features/tables/TablesPage';
import { CrashPage } from './CrashPage';
import { Shell } from './Shell';

const FORM_PATHS = ['new', 'edit/:recordId'];

export const router = createHashRouter([
  {
    element: <Shell />,
    errorElement: <CrashPage />,
    children: [
      { path: 'notices', element: <NoticesPage /> },
      ...FORM_PATHS.map((path) => ({
        path: `notices/${path}`,
        element: <RecordFormPage collection="notices" Fields={NoticeFields} />,
      })),
      ...EDITORIAL_COLLECTIONS.flatMap((collection) => [
        { path: collection, element: <RecordListPage key={collection} collection={collection} /> },
        ...FORM_PATHS.map((path) => ({
          path: `${collection}/${path}`,
          element: <RecordFormPage collection={collection} Fields={EditorialFields} />,
        })),
      ]),
      { path: 'sign-out', element: <SignOut /> },
      { path: 'tables', element: <TablesPage /> },
      { path: 'history', element: <HistoryPage /> },
      { path: '*', element: <Navigate to="/notices" replace /> },
    ],
  },
]);
