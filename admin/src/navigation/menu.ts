import {
  Building2,
  FilePenLine,
  FileSpreadsheet,
  History,
  LayoutDashboard,
  MapPin,
  ReceiptPoundSterling,
  ScrollText,
  Users,
} from 'lucide-react';
import { PayrollExportPage } from '../pages/analytics/PayrollExportPage';
import { ContractsPage } from '../pages/documents/ContractsPage';
import { PayslipsPage } from '../pages/documents/PayslipsPage';
import { PoliciesPage } from '../pages/documents/PoliciesPage';
import { AuditLogPage } from '../pages/org/AuditLogPage';
import { OrgSettingsPage } from '../pages/org/OrgSettingsPage';
import { OverviewPage } from '../pages/org/OverviewPage';
import { SitesPage } from '../pages/org/SitesPage';
import { StaffPage } from '../pages/org/StaffPage';

/** Each item is both a sidebar link and a route. */
export const MENU_SECTIONS = [
  {
    title: 'Workplace',
    items: [
      {
        path: '/',
        label: 'Overview',
        Icon: LayoutDashboard,
        Component: OverviewPage,
      },
      {
        path: '/organisation',
        label: 'Organisation',
        Icon: Building2,
        Component: OrgSettingsPage,
      },
      { path: '/sites', label: 'Sites', Icon: MapPin, Component: SitesPage },
      { path: '/staff', label: 'Staff', Icon: Users, Component: StaffPage },
    ],
  },
  {
    title: 'Documents',
    items: [
      {
        path: '/payslips',
        label: 'Payslips',
        Icon: ReceiptPoundSterling,
        Component: PayslipsPage,
      },
      {
        path: '/contracts',
        label: 'Contracts',
        Icon: FilePenLine,
        Component: ContractsPage,
      },
      {
        path: '/policies',
        label: 'Policies',
        Icon: ScrollText,
        Component: PoliciesPage,
      },
    ],
  },
  {
    title: 'Records',
    items: [
      {
        path: '/payroll-export',
        label: 'Payroll export',
        Icon: FileSpreadsheet,
        Component: PayrollExportPage,
      },
      {
        path: '/audit-log',
        label: 'Audit log',
        Icon: History,
        Component: AuditLogPage,
      },
    ],
  },
];
