import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getPayrollBaseName,
  MIME_BY_FORMAT,
  type DateRange,
  type ExportFormat,
} from '@/domain/exports';
import type { Project } from '@/domain/records';
import { text } from '@/locales';
import type { DocumentService } from '@/services/media-services';
import { getPayrollTotals, type PayrollTotals } from '@/store/queries/timesheet-approvals';
import type { Session } from '@/store/session';

import { useLocalQuery } from './use-local-query';
import { useServices } from './use-services';
import { useSession } from './use-session';

interface ExportFile {
  path: string;
  baseName: string;
  format: ExportFormat;
}

/** Syncs first, so that the file has what this phone has just approved. Errors are for the user. */
async function shareExport(
  server: Session['server'],
  documents: DocumentService,
  file: ExportFile,
): Promise<void> {
  const exportText = text.timesheets.export;
  if (!server) {
    throw new Error(exportText.demoTitle);
  }
  await server.engine.runSync();
  const { failure } = server.engine.status.getState();
  if (failure) {
    throw new Error(failure === 'offline' ? exportText.offline : exportText.syncFailed);
  }
  try {
    await documents.shareDownload({
      url: `${server.api.serverAddress}${file.path}`,
      headers: { Authorization: `Bearer ${server.api.token}` },
      fileName: `${file.baseName}.${file.format}`,
      mime: MIME_BY_FORMAT[file.format],
    });
  } catch (cause) {
    throw new Error(exportText.downloadFailed, { cause });
  }
}

function useShareExport<Input>(
  describeFile: (input: Input) => ExportFile,
): UseMutationResult<void, Error, Input> {
  const { server } = useSession();
  const { documents } = useServices();
  return useMutation({
    mutationFn: (input: Input) => shareExport(server, documents, describeFile(input)),
  });
}

export function useSharePayroll(range: DateRange): UseMutationResult<void, Error, ExportFormat> {
  return useShareExport((format: ExportFormat) => ({
    path: `/exports/payroll?from=${range.from}&to=${range.to}&format=${format}`,
    baseName: getPayrollBaseName(range),
    format,
  }));
}

export function useShareProgress(): UseMutationResult<void, Error, Project> {
  return useShareExport((project: Project) => ({
    path: `/exports/progress/${project.id}`,
    baseName: `${project.code || project.name}-progress`,
    format: 'xlsx',
  }));
}

export function usePayrollTotals(range: DateRange): UseQueryResult<PayrollTotals> {
  return useLocalQuery(['payrollTotals', range], (context) => getPayrollTotals(context, range), {
    placeholderData: keepPreviousData,
  });
}
