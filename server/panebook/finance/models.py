from django.db import models
from django.db.models import Q
from django.utils.translation import gettext_lazy as _

from panebook.common.fields import build_money_field
from panebook.companies.models import CompanyRecord, Member
from panebook.contacts.models import Contact, ContactKind
from panebook.orders.models import Order


class EntryType(models.TextChoices):
    RECEIPT = "receipt", _("Receipt")
    PAYMENT = "payment", _("Payment")
    INCOME = "income", _("Other income")
    EXPENSE = "expense", _("Expense")
    REFUND = "refund", _("Refund")


class CashDirection(models.TextChoices):
    IN = "in", _("Money in")
    OUT = "out", _("Money out")


class PaymentMethod(models.TextChoices):
    """Presets of FinanceEntry.method, which can also hold any other text."""

    CASH = "cash", _("Cash")
    BANK_TRANSFER = "bank_transfer", _("Bank transfer")
    WECHAT = "wechat", _("WeChat Pay")
    ALIPAY = "alipay", _("Alipay")
    CARD = "card", _("Card")


class FinanceEntry(CompanyRecord):
    """Money that came in or went out. Once posted, it can only be voided."""

    type = models.TextField(choices=EntryType)
    direction = models.TextField(choices=CashDirection)
    contact = models.ForeignKey(
        Contact, models.PROTECT, null=True, related_name="finance_entries", db_index=False
    )
    # Repeats contact.kind, which decides the roles that see the entry.
    contact_kind = models.TextField(choices=ContactKind, null=True)
    order = models.ForeignKey(Order, models.PROTECT, null=True, related_name="+")
    amount = build_money_field()
    # The round-off, and the part of it that was granted on the opening balance.
    discount_amount = build_money_field()
    opening_discount_amount = build_money_field()
    is_prepayment = models.BooleanField(default=False)
    method = models.TextField()
    date = models.DateField()
    note = models.TextField(null=True)
    member = models.ForeignKey(Member, models.PROTECT, related_name="+", db_index=False)
    is_void = models.BooleanField(default=False)
    voided_at = models.DateTimeField(null=True)
    voided_by = models.ForeignKey(
        Member, models.PROTECT, null=True, related_name="+", db_index=False
    )
    void_note = models.TextField(null=True)

    class Meta(CompanyRecord.Meta):
        indexes = [
            *CompanyRecord.Meta.indexes,
            models.Index(fields=["company", "date"], name="financeentry_date"),
            # A page of a past period skips the newer entries without reading their rows.
            models.Index(fields=["company", "created_at", "date"], name="financeentry_period"),
            models.Index(fields=["company", "type", "created_at"], name="financeentry_type"),
            models.Index(fields=["contact", "created_at"], name="financeentry_contact"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(amount__gte=0, discount_amount__gte=0),
                name="financeentry_not_negative",
            )
        ]
