from django.urls import path

from panebook.api import auth, companies, contacts, finance, health, members, products, warehouses
from panebook.api.orders import views as orders
from panebook.api.stock import views as stock
from panebook.api.sync import views as sync

urlpatterns = [
    path("health", health.HealthView.as_view()),
    path("sync", sync.SyncView.as_view()),
    path("auth/code", auth.CodeRequestView.as_view()),
    path("auth/verify", auth.CodeVerificationView.as_view()),
    path("auth/memberships", auth.MembershipListView.as_view()),
    path("auth/revoke-tokens", auth.TokenRevocationView.as_view()),
    path("companies", companies.CompanyCreateView.as_view()),
    path("companies/<uuid:id>", companies.CompanyView.as_view()),
    path("members", members.MemberListView.as_view()),
    path("members/invite", members.InvitationView.as_view()),
    path("members/<uuid:id>", members.MemberView.as_view()),
    path("warehouses", warehouses.WarehouseListView.as_view()),
    path("warehouses/<uuid:id>", warehouses.WarehouseView.as_view()),
    path("products", products.ProductListView.as_view()),
    path("products/<uuid:id>", products.ProductView.as_view()),
    path("contacts", contacts.ContactListView.as_view()),
    path("contacts/<uuid:id>", contacts.ContactView.as_view()),
    path("contacts/<uuid:id>/last-prices", contacts.LastPriceListView.as_view()),
    path("movements", stock.MovementListView.as_view()),
    path("movements/<uuid:id>/reverse", stock.MovementReversalView.as_view()),
    path("transfers", stock.TransferView.as_view()),
    path("stock-counts", stock.StockCountView.as_view()),
    path("breakages", stock.BreakageView.as_view()),
    path("revaluations", stock.RevaluationView.as_view()),
    path("conversions", stock.ConversionView.as_view()),
    path("orders", orders.OrderListView.as_view()),
    path("orders/<uuid:id>", orders.OrderView.as_view()),
    path("orders/<uuid:id>/confirm", orders.ConfirmationView.as_view()),
    path("orders/<uuid:id>/cancel", orders.CancellationView.as_view()),
    path("orders/<uuid:id>/close", orders.ClosingView.as_view()),
    path("orders/<uuid:id>/fulfillments", orders.FulfillmentView.as_view()),
    path("orders/<uuid:id>/returns", orders.ReturnView.as_view()),
    path("orders/<uuid:id>/price-adjustments", orders.PriceAdjustmentView.as_view()),
    path("orders/<uuid:id>/allocations", orders.AllocationView.as_view()),
    path("fulfillments/<uuid:id>/reverse", orders.FulfillmentReversalView.as_view()),
    path("counter-sales", orders.CounterSaleView.as_view()),
    path("finance-entries", finance.FinanceEntryListView.as_view()),
    path("finance-entries/totals", finance.CashFlowView.as_view()),
    path("finance-entries/<uuid:id>/void", finance.VoidView.as_view()),
]
