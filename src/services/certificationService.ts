import { queryOptions } from '@tanstack/react-query';

import {
  checkAcsCodes,
  correctTestResult,
  createChecklistItem,
  deleteChecklistItem,
  deleteTestResult,
  getCertification,
  recordTestResult,
  updateCertificationProfile,
  updateChecklistItem,
  type Area,
  type CertificationProfileChanges,
  type ChecklistItemChanges,
  type ChecklistItemRequest,
  type WrittenResultFields,
} from './api/generated';
import { queryClient } from './queryClient';

export const certificationQuery = queryOptions({
  queryKey: ['certification'],
  queryFn: async () => (await getCertification()).data,
});

export function createAcsCodeCheckQuery(area: Area, text: string) {
  return queryOptions({
    queryKey: ['acsCodeCheck', area, text],
    queryFn: async () => (await checkAcsCodes({ body: { area, text } })).data,
    networkMode: 'always',
    meta: { persist: false },
  });
}

export function refreshCertification(): Promise<void> {
  return queryClient.invalidateQueries(certificationQuery);
}

/** Resolves when the checklist and the account are current. The other queries follow. */
async function refreshDependentQueries(): Promise<void> {
  for (const root of ['progress', 'goals', 'log']) {
    void queryClient.invalidateQueries({ queryKey: [root] });
  }
  await Promise.all([
    refreshCertification(),
    queryClient.invalidateQueries({ queryKey: ['account'] }),
  ]);
}

export async function saveCertificationProfile(body: CertificationProfileChanges): Promise<void> {
  await updateCertificationProfile({ body });
  await refreshDependentQueries();
}

export async function addChecklistItem(body: ChecklistItemRequest): Promise<void> {
  await createChecklistItem({ body });
  await refreshDependentQueries();
}

export async function saveChecklistItem(id: string, body: ChecklistItemChanges): Promise<void> {
  await updateChecklistItem({ path: { item_id: id }, body });
  await refreshDependentQueries();
}

export async function removeChecklistItem(id: string): Promise<void> {
  await deleteChecklistItem({ path: { item_id: id } });
  await refreshDependentQueries();
}

export async function addTestResult(id: string, fields: WrittenResultFields): Promise<void> {
  await recordTestResult({ body: { id, ...fields } });
  await refreshDependentQueries();
}

export async function saveTestResult(id: string, fields: WrittenResultFields): Promise<void> {
  await correctTestResult({ path: { result_id: id }, body: fields });
  await refreshDependentQueries();
}

export async function removeTestResult(id: string): Promise<void> {
  await deleteTestResult({ path: { result_id: id } });
  await refreshDependentQueries();
}
