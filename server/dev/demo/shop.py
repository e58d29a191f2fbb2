"""The demo company: its team, master records and opening stock."""

import csv
from collections.abc import Callable
from decimal import Decimal
from pathlib import Path
from random import Random
from typing import Any, TypeVar
from uuid import UUID, uuid4

from dev.demo.clock import TIME_ZONE, BusinessClock
from panebook.accounts.models import User
from panebook.companies.models import Member, Warehouse
from panebook.companies.records import save_record
from panebook.companies.roles import Role
from panebook.companies.services.companies import create_company
from panebook.companies.services.warehouses import create_warehouse
from panebook.companies.writes import open_write
from panebook.contacts.models import Contact
from panebook.contacts.services import create_contact
from panebook.products.models import Product
from panebook.products.services import create_product
from panebook.stock.ledger import MovementRequest, post_movements
from panebook.stock.models import MovementType, SourceType

COMPANY_ID = UUID("6a1d5c0e-3b7f-4c52-9e48-d20f7b8a91c3")
MEMBER_NAMES = {
    Role.OWNER: "Mei Lin",
    Role.SALES: "Jason Chen",
    Role.PURCHASER: "Nina Wang",
    Role.WAREHOUSE: "Liu Yang",
}

ResultT = TypeVar("ResultT")


def get_login_email(role: Role) -> str:
    return f"{role}@example.com"


def read_rows(file_name: str) -> list[dict[str, Any]]:
    """Return the rows of a CSV file in this directory, without their empty cells."""
    with Path(__file__).with_name(file_name).open(encoding="utf-8", newline="") as file:
        return [{name: cell for name, cell in row.items() if cell} for row in csv.DictReader(file)]


class DemoShop:
    def __init__(self, clock: BusinessClock) -> None:
        self.clock = clock
        self.random = Random(1)
        self.members: dict[Role, Member] = {}
        self.contacts: dict[str, Contact] = {}
        self.products: dict[str, Product] = {}
        # By SKU: the quantity that restocking brings the main warehouse back to.
        self.target_quantities: dict[str, int] = {}
        self._create_team()
        self.shop_floor = self.write(Role.OWNER, create_warehouse, name="Shop floor")
        self._create_contacts()
        self._create_products()
        self._post_opening_stock()

    def write(
        self, role: Role, service: Callable[..., ResultT], /, *args: Any, **kwargs: Any
    ) -> ResultT:
        """Call service as the member with role, a little later than the previous write."""
        self.clock.advance_time()
        with open_write(self.members[role]) as write_context:
            return service(write_context, *args, **kwargs)

    def get_quantities(self, warehouse: Warehouse) -> dict[str, Decimal]:
        """Return the stock of warehouse by SKU, in the order of products.csv."""
        quantities = dict(warehouse.stock_levels.values_list("product__sku", "qty"))
        return {sku: quantities.get(sku, Decimal(0)) for sku in self.products}

    def _create_team(self) -> None:
        users = {role: User.objects.get_or_create(email=get_login_email(role))[0] for role in Role}
        owner, self.main_warehouse = create_company(
            users.pop(Role.OWNER),
            uuid4(),
            id=COMPANY_ID,
            name="Harbour Glass",
            time_zone=TIME_ZONE.key,
            address="128 Jungong Road, Yangpu, Shanghai",
            phone="021 5555 0100",
            min_billable_area_m2=Decimal("0.3"),
            warehouse_name="Main warehouse",
            member_name=MEMBER_NAMES[Role.OWNER],
        )
        self.members[Role.OWNER] = owner
        for role, user in users.items():
            # invite_member would also send mail.
            self.members[role] = Member(
                company=owner.company,
                user=user,
                email=user.email,
                name=MEMBER_NAMES[role],
                role=role,
            )
            self.write(Role.OWNER, save_record, self.members[role])

    def _create_contacts(self) -> None:
        for row in read_rows("contacts.csv"):
            row["opening_balance"] = Decimal(row["opening_balance"])
            self.contacts[row["name"]] = self.write(Role.OWNER, create_contact, **row)

    def _create_products(self) -> None:
        for row in read_rows("products.csv"):
            self.target_quantities[row["sku"]] = int(row.pop("target_qty"))
            row["purchase_price_unit"] = row["sale_price_unit"] = row.pop("price_unit")
            for name in ("thickness_mm", "purchase_price", "sale_price", "low_stock"):
                row[name] = Decimal(row[name])
            for name in ("width_mm", "height_mm"):
                row[name] = int(row[name])
            self.products[row["sku"]] = self.write(Role.OWNER, create_product, **row)

    def _post_opening_stock(self) -> None:
        requests = [
            MovementRequest(
                product=self.products[sku],
                warehouse=self.main_warehouse,
                type=MovementType.IN,
                source_type=SourceType.OPENING,
                qty=Decimal(qty),
            )
            for sku, qty in self.target_quantities.items()
        ]
        self.write(Role.OWNER, post_movements, requests)
