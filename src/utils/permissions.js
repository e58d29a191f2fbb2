/** Converts member.permissions to the flags that screens test. */
export function getPermissionFlags(permissionNames = []) {
  return {
    canViewPrices: permissionNames.includes('view_prices'),
    canViewCosts: permissionNames.includes('view_costs'),
    canManageSales: permissionNames.includes('manage_sales'),
    canManagePurchases: permissionNames.includes('manage_purchases'),
    canManageStock: permissionNames.includes('manage_stock'),
    canManageCompany: permissionNames.includes('manage_company'),
  };
}

export function canManageOrderKind(permissions, kind) {
  return kind === 'sale'
    ? permissions.canManageSales
    : permissions.canManagePurchases;
}
