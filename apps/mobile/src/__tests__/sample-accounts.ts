import type { Account, Role } from "@staff-payroll/api/accounts";

export function sampleAccount(id: string, role: Role = "owner"): Account {
  return {
    id,
    phone: "+821000000001",
    name: "김예시",
    locale: "en",
    locationConsentAt: null,
    mutedNotices: [],
    memberships: ["cafe", "bakery"].map((storeId) => ({
      storeId,
      storeName: storeId,
      role,
      employeeId: null,
    })),
  };
}
