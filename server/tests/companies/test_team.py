import pytest

from tests.support.api_client import ApiError
from tests.support.assertions import expect_refusal
from tests.support.shop import sign_in

LAST_OWNER_ERROR = "409 last_owner: The company needs an owner. Make someone else an owner first."


def invite_member(shop, email="lin@example.com", role="sales"):
    return shop.owner.post("/members/invite", email=email, role=role)


def test_invitation_is_mailed(shop, mailoutbox):
    invite_member(shop)

    [message] = mailoutbox
    assert message.to == ["lin@example.com"]
    assert "invited you to Harbour Glass" in message.body


def test_member_cannot_be_invited_twice_in_another_letter_case(shop):
    invite_member(shop)

    with expect_refusal(shop, "409 duplicate_member: lin@example.com is already in your team."):
        invite_member(shop, "Lin@Example.com")


def test_withdrawn_invitation_does_not_become_a_membership(shop):
    shop.update_member(invite_member(shop), active=False)

    assert sign_in("lin@example.com").post("/auth/memberships")["members"] == []


def test_role_change_applies_to_the_next_request(shop):
    clerk = shop.add_member("sales")

    shop.update_member(clerk.member, role="warehouse")

    assert clerk.send("get", "/finance-entries").status_code == 403


def test_deactivated_member_is_unauthorized(shop):
    clerk = shop.add_member("sales")

    shop.update_member(clerk.member, active=False)

    with pytest.raises(ApiError, match="401 member_deactivated"):
        clerk.get("/sync")


def test_reactivated_member_has_access_again(shop):
    clerk = shop.add_member("sales")
    shop.update_member(clerk.member, active=False)

    shop.update_member(clerk.member, active=True)

    assert clerk.send("get", "/sync").status_code == 200


@pytest.mark.parametrize("changes", [{"role": "sales"}, {"active": False}])
def test_last_owner_cannot_be_demoted_or_deactivated(shop, changes):
    with expect_refusal(shop, LAST_OWNER_ERROR):
        shop.update_member(shop.owner.member, **changes)


def test_invited_owner_does_not_replace_the_last_owner(shop):
    invite_member(shop, role="owner")

    with expect_refusal(shop, LAST_OWNER_ERROR):
        shop.update_member(shop.owner.member, role="sales")


def test_one_of_two_owners_can_be_demoted(shop):
    shop.add_member("owner")

    assert shop.update_member(shop.owner.member, role="sales")["role"] == "sales"


def test_employee_can_change_their_own_name(shop):
    clerk = shop.add_member("sales")

    assert clerk.patch(f"/members/{clerk.member['id']}", name="Lin Wei")["name"] == "Lin Wei"


def test_employee_cannot_change_their_own_role(shop):
    clerk = shop.add_member("sales")

    response = clerk.send("patch", f"/members/{clerk.member['id']}", name="Lin", role="owner")

    assert response.status_code == 403
