import { setMembership, type Membership } from "@/db/collection-member-repository";
import { useRecordMutation } from "@/hooks/records/useRecordMutation";

export function useSetMembership(): (membership: Membership) => void {
  return useRecordMutation(({ db }, membership: Membership) => setMembership(db, membership)).mutate;
}
